<!-- Android 12 and later draw this at 288 dp and crop it to a 192 dp circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="192"
  android:viewportHeight="192">
  <group android:translateX="64" android:translateY="64">
    <path
      android:fillColor="@color/primary"
      android:pathData="M18 0h28a18 18 0 0 1 18 18v28a18 18 0 0 1-18 18H18A18 18 0 0 1 0 46V18A18 18 0 0 1 18 0z" />
    <path
      android:fillColor="@color/on_primary"
      android:pathData="M26 11h12l1 6 5 11-10.9 17V29.3a3.2 3.2 0 1 0-2.2 0V45L20 28l5-11zM18.5 49h27a2 2 0 0 1 0 4h-27a2 2 0 0 1 0-4z" />
  </group>
</vector>

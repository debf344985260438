<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="22" android:translateY="22">
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M26 11h12l1 6 5 11-10.9 17V29.3a3.2 3.2 0 1 0-2.2 0V45L20 28l5-11zM18.5 49h27a2 2 0 0 1 0 4h-27a2 2 0 0 1 0-4z" />
  </group>
</vector>

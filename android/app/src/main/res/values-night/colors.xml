<resources>
  <color name="background">#0D1117</color>
  <color name="primary">#88C0D0</color>
  <color name="on_primary">#102D38</color>
</resources>

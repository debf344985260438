<resources>
  <color name="background">#ECEFF4</color>
  <color name="primary">#356579</color>
  <color name="on_primary">#FFFFFF</color>
  <color name="ic_launcher_background">#356579</color>
</resources>

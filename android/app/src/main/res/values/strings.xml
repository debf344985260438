<resources>
  <string name="app_name">Inkfield</string>
</resources>

<resources>
  <string name="app_name">Yonder</string>
</resources>

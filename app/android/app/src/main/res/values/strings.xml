<resources>
  <string name="app_name">Site Records</string>
</resources>
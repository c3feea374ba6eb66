<resources>
  <color name="splashscreen_background">#FAFBFC</color>
  <color name="iconBackground">#2563EB</color>
  <color name="colorPrimary">#2563EB</color>
</resources>

<resources>
  <color name="splashscreen_background">#0F172A</color>
  <color name="colorPrimary">#60A5FA</color>
</resources>

<resources>
  <color name="splashscreen_background">#FFFFFF</color>
  <color name="iconBackground">#2EF24A</color>
  <color name="colorPrimary">#2EF24A</color>
</resources>
<!-- These values match src/constants/palette.ts. -->
<resources>
    <color name="app_accent">#047857</color>
    <color name="app_background">#F9FAF9</color>
    <color name="alarm_background">#7F1D1D</color>
    <color name="icon_background">#047857</color>
</resources>

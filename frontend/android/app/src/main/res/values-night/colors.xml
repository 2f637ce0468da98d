<resources>
    <color name="app_accent">#34D399</color>
    <color name="app_background">#0B110D</color>
</resources>

<resources>
    <color name="launch_background">#2A1170</color>
    <color name="page_background">#100F13</color>
    <color name="primary">#BBA4FF</color>
</resources>

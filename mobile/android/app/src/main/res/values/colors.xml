<resources>
    <color name="icon_background">#5A24D6</color>
    <color name="launch_background">#5A24D6</color>
    <color name="page_background">#F7F6F9</color>
    <color name="primary">#5A24D6</color>
</resources>

<resources>
    <string name="app_name">Kettlebook</string>
</resources>

<resources>
    <string name="app_name">Clausebook</string>
</resources>

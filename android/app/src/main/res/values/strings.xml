<resources>
    <string name="app_name">AirfieldGoNoGo</string>
</resources>

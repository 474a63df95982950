<resources>
    <string name="app_name" translatable="false">Airfield Go/No-Go</string>
    <string name="widget_blank">Open the app and choose an airfield.</string>
</resources>

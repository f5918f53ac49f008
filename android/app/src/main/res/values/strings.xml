<resources>
    <string name="app_name">Wayside</string>
</resources>

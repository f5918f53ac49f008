<resources>
    <string name="app_name" translatable="false">Wayside</string>
    <string name="daily_place_channel_name">Daily place</string>
    <string name="daily_place_channel_description">One interesting place a day, at the time you choose</string>
</resources>

<resources>
    <string name="daily_place_channel_name">Ort des Tages</string>
    <string name="daily_place_channel_description">Jeden Tag ein interessanter Ort, zur Uhrzeit deiner Wahl</string>
</resources>

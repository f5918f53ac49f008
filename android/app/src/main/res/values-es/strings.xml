<resources>
    <string name="daily_place_channel_name">Lugar del día</string>
    <string name="daily_place_channel_description">Un lugar interesante al día, a la hora que elijas</string>
</resources>

<resources>
    <string name="daily_place_channel_name">Luogo del giorno</string>
    <string name="daily_place_channel_description">Un luogo interessante al giorno, all’ora che preferisci</string>
</resources>

<resources>
    <string name="daily_place_channel_name">Lieu du jour</string>
    <string name="daily_place_channel_description">Un lieu à découvrir chaque jour, à l’heure de votre choix</string>
</resources>

<resources>
    <color name="window_background">#F6F6F6</color>
    <color name="accent">#FF7F50</color>
</resources>

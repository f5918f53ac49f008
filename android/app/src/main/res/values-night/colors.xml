<resources>
    <color name="window_background">#121214</color>
</resources>

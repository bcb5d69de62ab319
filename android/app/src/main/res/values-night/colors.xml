<resources>
    <color name="background">#0E1318</color>
    <color name="primary">#6EDC9B</color>
    <bool name="is_light_theme">false</bool>
</resources>

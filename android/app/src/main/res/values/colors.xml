<resources>
    <color name="background">#F7F8FC</color>
    <color name="primary">#006B2C</color>
    <bool name="is_light_theme">true</bool>
</resources>

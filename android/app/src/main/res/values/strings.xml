<resources>
    <string name="app_name">Trialside</string>
</resources>

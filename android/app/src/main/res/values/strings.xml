<resources>
    <string name="app_name">Stipple</string>
</resources>

<resources>
    <string name="app_name">Emberturn</string>
</resources>

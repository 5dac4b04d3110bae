<resources>
    <color name="stipple_accent">#D4A843</color>
    <color name="stipple_black">#000000</color>
</resources>

<resources>
    <color name="primary">#7DB8F2</color>
    <color name="header">#10304F</color>
    <color name="background">#0F1318</color>
</resources>

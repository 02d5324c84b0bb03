<resources>
    <color name="ic_launcher_background">#085CA7</color>
    <color name="primary">#085CA7</color>
    <color name="header">#085CA7</color>
    <color name="background">#F1F2F7</color>
</resources>

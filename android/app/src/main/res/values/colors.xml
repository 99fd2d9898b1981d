<resources>
    <color name="header">#085CA7</color>
    <color name="primary">#085CA7</color>
</resources>

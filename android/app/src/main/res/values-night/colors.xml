<resources>
    <color name="background">#0D1615</color>
    <color name="brand">#4CC7B3</color>
</resources>

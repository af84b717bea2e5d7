<resources>
    <color name="background">#F5F8F8</color>
    <color name="brand">#008272</color>
</resources>

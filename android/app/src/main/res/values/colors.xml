<resources>
    <color name="brand">#0B6E6E</color>
    <color name="accent">#0B6E6E</color>
    <color name="background">#F4F7FA</color>
</resources>

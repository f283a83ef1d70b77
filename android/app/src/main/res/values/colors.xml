<resources>
    <color name="brand">#047857</color>
    <color name="accent">#047857</color>
    <color name="page">#F7FAF8</color>
</resources>

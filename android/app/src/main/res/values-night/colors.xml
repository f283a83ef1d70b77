<resources>
    <color name="accent">#43B05C</color>
    <color name="page">#0F172A</color>
</resources>

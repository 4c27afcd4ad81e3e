<resources>
    <color name="brand">#233E55</color>
</resources>

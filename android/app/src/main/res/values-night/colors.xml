<resources>
    <color name="accent">#C0C0F7</color>
    <color name="page">#16181B</color>
</resources>

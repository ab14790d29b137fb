<resources>
    <color name="background">#f9fafb</color>
    <color name="primary">#4f46e5</color>
    <color name="icon_background">#4f46e5</color>
</resources>

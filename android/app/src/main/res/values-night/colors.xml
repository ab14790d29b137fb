<resources>
    <color name="background">#0b0d12</color>
    <color name="primary">#818cf8</color>
</resources>

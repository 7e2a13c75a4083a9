<resources>
    <color name="accent">#F7941E</color>
    <color name="accent_foreground">#B45309</color>
</resources>

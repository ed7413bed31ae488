<!-- Roles from src/styles/palette.js. -->
<resources>
    <color name="surface">#15120F</color>
    <color name="text">#F2ECE3</color>
    <color name="text_secondary">#B5AC9F</color>
    <color name="border">#3D362E</color>
    <color name="accent">#FF6A4A</color>
    <color name="on_accent">#15120F</color>
    <color name="error">#FF8A80</color>
</resources>

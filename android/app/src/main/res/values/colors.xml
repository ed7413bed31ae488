<!-- Roles from src/styles/palette.js. -->
<resources>
    <color name="surface">#F8F6F1</color>
    <color name="text">#211E1A</color>
    <color name="text_secondary">#5E5850</color>
    <color name="border">#D5CDBF</color>
    <color name="accent">#C23114</color>
    <color name="on_accent">#FFFFFF</color>
    <color name="error">#B3261E</color>
    <color name="ic_launcher_background">#C23114</color>
</resources>

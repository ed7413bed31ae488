<resources>
    <dimen name="directory_indent">16dp</dimen>
</resources>

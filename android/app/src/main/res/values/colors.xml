<resources>
    <color name="clausebook_teal">#0b7575</color>
</resources>

<resources>
    <color name="page">@color/navy</color>
    <color name="accent">#FF8566</color>
</resources>

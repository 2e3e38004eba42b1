<resources>
    <color name="page">#F4F4F4</color>
    <color name="accent">#BF3413</color>
    <color name="navy">#021526</color>
</resources>

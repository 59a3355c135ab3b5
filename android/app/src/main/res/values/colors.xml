<resources>
    <color name="accent">#5454A9</color>
    <color name="page">#F4F4F5</color>
    <color name="hero_start">#241D52</color>
    <color name="hero_center">#414183</color>
    <color name="hero_end">#6464CF</color>
</resources>

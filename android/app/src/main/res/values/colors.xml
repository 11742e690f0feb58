<resources>
    <color name="background">#070D1C</color>
    <color name="accent">#19C8FF</color>
</resources>

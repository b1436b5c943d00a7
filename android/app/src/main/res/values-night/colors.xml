<resources>
    <color name="accent">#5FC4C4</color>
    <color name="background">#080C10</color>
</resources>

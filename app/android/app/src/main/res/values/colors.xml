<resources>
    <color name="accent">#27702D</color>
</resources>

<resources>
    <color name="icon_ground">#0C1116</color>
</resources>

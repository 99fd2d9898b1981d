<resources>
    <color name="header">#0B3A66</color>
    <color name="primary">#83B8EA</color>
</resources>

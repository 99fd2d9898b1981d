<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.75" android:scaleY="0.75" android:translateX="18" android:translateY="18">
        <path
            android:pathData="M63,27.5 A26,26 0 1 0 68.5,62.6 M37,48 l10,10 l27,-25"
            android:strokeColor="#085CA7"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8.5" />
    </group>
</vector>

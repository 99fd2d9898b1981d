<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M24,0 h48 a24,24 0 0 1 24,24 v48 a24,24 0 0 1 -24,24 h-48 a24,24 0 0 1 -24,-24 v-48 a24,24 0 0 1 24,-24 z" />
    <path
        android:pathData="M63,27.5 A26,26 0 1 0 68.5,62.6 M37,48 l10,10 l27,-25"
        android:strokeColor="#085CA7"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8.5" />
</vector>

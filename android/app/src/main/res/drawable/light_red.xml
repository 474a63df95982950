<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M2.5 2.5h19v19h-19z" android:fillColor="#FFFFFF" />
    <path android:pathData="M8 8l8 8M16 8l-8 8" android:strokeColor="#A1121F" android:strokeWidth="2.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>

<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M12 1.5L22.5 12 12 22.5 1.5 12z" android:strokeColor="#363F47" android:strokeWidth="1.6" android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path android:pathData="M9 12h6" android:strokeColor="#363F47" android:strokeWidth="2.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>

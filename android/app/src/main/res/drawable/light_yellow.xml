<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M12 1.8L23 21.8H1z" android:fillColor="#1A1400" />
    <path android:pathData="M12 9.5v4.5M12 18.2v0.01" android:strokeColor="#FFDD4A" android:strokeWidth="2.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
</vector>

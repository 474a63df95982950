<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="#FFDD4A" />
    <corners android:radius="8dp" />
</shape>

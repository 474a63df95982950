<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="#A1121F" />
    <corners android:radius="8dp" />
</shape>

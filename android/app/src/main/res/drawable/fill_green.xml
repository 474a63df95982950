<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="#35C497" />
    <corners android:radius="8dp" />
</shape>

<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <solid android:color="#E9ECEF" />
    <corners android:radius="8dp" />
    <stroke android:width="1dp" android:color="#6B7780" android:dashWidth="3dp" android:dashGap="3dp" />
</shape>

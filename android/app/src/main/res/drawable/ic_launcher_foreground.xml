<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.8" android:scaleY="0.8">
    <path android:pathData="M31 33l16 2.6v22.8L31 61z" android:fillColor="#35C497" />
    <path android:pathData="M49 35.9l15 2.4v17.4l-15 2.4z" android:fillColor="#FFDD4A" />
    <path android:pathData="M66 38.6l15 2.4v12l-15 2.4z" android:fillColor="#E5484D" />
    <path android:pathData="M25 29h4v52h-4z" android:fillColor="#F2F5F7" />
    </group>
</vector>

<!-- Notifee finds the icon by name, which the resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />

<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- react-native-notify-kit declares it, and the app makes no network calls. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>

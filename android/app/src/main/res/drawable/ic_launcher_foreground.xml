<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.65" android:scaleY="0.65" android:translateX="22.8" android:translateY="22.8">
        <path android:fillColor="#FF7043" android:pathData="M39.5,25a8.5,8.5 0,1 0,17 0a8.5,8.5 0,1 0,-17 0z" />
        <path android:fillColor="#FFFFFF" android:pathData="M44.6,39.5Q48,35 51.4,39.5L65,58Q54,60 48,67Q42,60 31,58z" />
        <path android:fillColor="#CDEBE2" android:pathData="M15,62Q37,59 46.5,76Q24,80 15,62zM81,62Q59,59 49.5,76Q72,80 81,62z" />
    </group>
</vector>

<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="#008272" android:endColor="#2F5233" />
</shape>

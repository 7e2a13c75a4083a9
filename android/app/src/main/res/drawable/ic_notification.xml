<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="-28" android:translateY="-28">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M38,33h11a1.5,1.5 0 0 1 1.5,1.5v4a1.5,1.5 0 0 1 -1.5,1.5h-11a1.5,1.5 0 0 1 -1.5,-1.5v-4a1.5,1.5 0 0 1 1.5,-1.5z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M37.5,41h12a4.5,4.5 0 0 1 4.5,4.5v20a4.5,4.5 0 0 1 -4.5,4.5h-12a4.5,4.5 0 0 1 -4.5,-4.5v-20a4.5,4.5 0 0 1 4.5,-4.5zM41.5,50h4v4.5h4.5v4h-4.5v4.5h-4v-4.5h-4.5v-4h4.5z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M58.5,48h15a1.5,1.5 0 0 1 1.5,1.5v19a1.5,1.5 0 0 1 -1.5,1.5h-15a1.5,1.5 0 0 1 -1.5,-1.5v-19a1.5,1.5 0 0 1 1.5,-1.5zM61.75,54h8.5a1.25,1.25 0 0 1 1.25,1.25v0a1.25,1.25 0 0 1 -1.25,1.25h-8.5a1.25,1.25 0 0 1 -1.25,-1.25v-0a1.25,1.25 0 0 1 1.25,-1.25zM61.75,59h4.5a1.25,1.25 0 0 1 1.25,1.25v0a1.25,1.25 0 0 1 -1.25,1.25h-4.5a1.25,1.25 0 0 1 -1.25,-1.25v-0a1.25,1.25 0 0 1 1.25,-1.25z" />
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M33.25,71h41.5a2.25,2.25 0 0 1 2.25,2.25v0a2.25,2.25 0 0 1 -2.25,2.25h-41.5a2.25,2.25 0 0 1 -2.25,-2.25v-0a2.25,2.25 0 0 1 2.25,-2.25z" />
    </group>
</vector>

<!-- Generated from packages/theme by `npm run android:icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="30" android:translateY="30">
    <path android:fillColor="#62C268" android:pathData="M6 5h36a2 2 0 0 1 2 2v4a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2z" />
    <path android:fillColor="#62C268" android:pathData="M7 16h4v27H7z" />
    <path android:fillColor="#62C268" android:pathData="M37 16h4v27h-4z" />
    <path android:fillColor="#62C268" android:pathData="M24 19a5.5 5.5 0 1 1 0 11a5.5 5.5 0 1 1 0-11z" />
    <path android:fillColor="#62C268" android:pathData="M15 43v-1.5a9 9 0 0 1 18 0V43z" />
  </group>
</vector>

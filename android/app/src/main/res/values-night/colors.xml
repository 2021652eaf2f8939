<!-- Generated from packages/theme by `npm run android:icons`. -->
<resources>
  <color name="accent">#62C268</color>
</resources>

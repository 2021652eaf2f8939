<!-- Generated from packages/theme by `npm run android:icons`. -->
<resources>
  <color name="accent">#2E7D32</color>
  <color name="brand_background">#000000</color>
</resources>

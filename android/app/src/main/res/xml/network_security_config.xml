<network-security-config>
  <!-- This file cannot express address ranges. The API client limits plain HTTP to private hosts. -->
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>

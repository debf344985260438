<data-extraction-rules>
  <!-- Responders' answers stay out of the device owner's cloud account. -->
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </cloud-backup>
  <!-- Unsent responses move to a new phone. The session cannot: its key stays in the old Keystore. -->
  <device-transfer>
    <exclude domain="file" path="datastore/RN_KEYCHAIN.preferences_pb" />
  </device-transfer>
</data-extraction-rules>

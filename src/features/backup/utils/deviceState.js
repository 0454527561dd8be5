/** True when restoring `backup` would replace no record. Unreadable data is not empty. */
export function isDeviceEmpty({ deviceRecordCounts }) {
  return (
    deviceRecordCounts !== null &&
    Object.values(deviceRecordCounts).every(count => count === 0)
  );
}

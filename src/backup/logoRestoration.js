import { createLogoName } from '../domain/profile';

const RENAME_STATEMENTS = [
  'UPDATE companyProfile SET logoUri = ?2 WHERE logoUri = ?1',
  `UPDATE proposal SET senderSnapshot = json_set(senderSnapshot, '$.logoUri', ?2)
   WHERE senderSnapshot ->> '$.logoUri' = ?1`,
  `UPDATE revision SET snapshot = json_set(snapshot, '$.sender.logoUri', ?2)
   WHERE snapshot ->> '$.sender.logoUri' = ?1`,
];

function areBytesEqual(first, second) {
  return (
    first.length === second.length &&
    first.every((byte, index) => byte === second[index])
  );
}

async function renameLogoReferences(backupConnection, logoName, newLogoName) {
  await backupConnection.execAsync(
    'DROP TRIGGER IF EXISTS rejectRevisionUpdate',
  );
  for (const sql of RENAME_STATEMENTS) {
    await backupConnection.runAsync(sql, [logoName, newLogoName]);
  }
}

/**
 * Gives a new name, in the backup's temporary database too, to each of `logos`
 * whose name holds other bytes on the device. Returns the bytes by final name.
 */
export async function renameConflictingLogos(
  backupConnection,
  logos,
  { logoStorage, createId },
) {
  const renamedLogos = new Map();
  for (const [logoName, bytes] of logos) {
    const storedBytes = await logoStorage.readLogo(logoName);
    if (storedBytes && !areBytesEqual(storedBytes, bytes)) {
      const newLogoName = createLogoName(createId);
      await renameLogoReferences(backupConnection, logoName, newLogoName);
      renamedLogos.set(newLogoName, bytes);
    } else {
      renamedLogos.set(logoName, bytes);
    }
  }
  return renamedLogos;
}

/** Never overwrites a file, so the current data keeps its logos if the restore fails. */
export async function writeMissingLogos(logos, logoStorage) {
  const storedNames = new Set(await logoStorage.listLogos());
  for (const [logoName, bytes] of logos) {
    if (!storedNames.has(logoName))
      await logoStorage.writeLogo(logoName, bytes);
  }
}

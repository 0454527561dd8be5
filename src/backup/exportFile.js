import { toCalendarDate } from '../domain/dates';

/** Creates a dated file, such as offerleaf-backup-2027-01-09.zip, lets `writeContent(file)` fill it, and returns its URI. */
export async function writeExportFile(
  { baseName, extension },
  { fileStorage, getCurrentDate },
  writeContent,
) {
  const file = await fileStorage.createExportFile(
    `offerleaf-${baseName}-${toCalendarDate(getCurrentDate())}.${extension}`,
  );
  try {
    await writeContent(file);
  } finally {
    await file.close();
  }
  return file.uri;
}

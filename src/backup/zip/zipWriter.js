import CRC32 from 'crc-32';
import { Zip } from 'fflate';
import { splitProgress } from '../progress';

const CHUNK_SIZE = 128 * 1024;

/**
 * Writes `entries`, each `{ path, bytes }`, to `file` as a zip archive. They are
 * not compressed: without a JIT, DEFLATE takes longer than the rest of a backup.
 */
export async function writeZip(file, entries, reportProgress) {
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await file.write(chunk);
  }

  async function writeEntry({ path, bytes }, reportEntryProgress) {
    const stream = {
      filename: path,
      size: bytes.length,
      crc: 0,
      compression: 0,
    };
    zip.add(stream);
    for (let start = 0; start < bytes.length; start += CHUNK_SIZE) {
      const end = start + CHUNK_SIZE;
      // A copy, not a view: the chunk goes to native code as it is.
      const chunk = bytes.slice(start, end);
      // Nearly twice as fast as the CRC-32 of fflate's own streams.
      stream.crc = CRC32.buf(chunk, stream.crc);
      stream.ondata(null, chunk, end >= bytes.length);
      await flushChunks();
      await reportEntryProgress(start / bytes.length);
    }
  }

  const reporters = splitProgress(
    reportProgress,
    entries.map(({ bytes }) => bytes.length),
  );
  for (const [index, entry] of entries.entries()) {
    await writeEntry(entry, reporters[index]);
  }
  zip.end();
  await flushChunks();
}

import CRC32 from 'crc-32';
import { Zip } from 'fflate';
import { splitProgress } from '../progress';

const CHUNK_SIZE = 128 * 1024;

/**
 * Writes `entries`, each `{ path, size, read(offset, length) }`, to `file` as a zip archive.
 * They are not compressed: without a JIT, DEFLATE takes longer than the rest of a backup.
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

  async function writeEntry({ path, size, read }, reportEntryProgress) {
    const stream = { filename: path, size, crc: 0, compression: 0 };
    zip.add(stream);
    for (let start = 0; start < size; start += CHUNK_SIZE) {
      const end = Math.min(start + CHUNK_SIZE, size);
      const chunk = await read(start, end - start);
      // Nearly twice as fast as the CRC-32 of fflate's own streams.
      stream.crc = CRC32.buf(chunk, stream.crc);
      stream.ondata(null, chunk, end === size);
      await flushChunks();
      await reportEntryProgress(end / size);
    }
  }

  const reporters = splitProgress(
    reportProgress,
    entries.map(({ size }) => size),
  );
  for (const [index, entry] of entries.entries()) {
    await writeEntry(entry, reporters[index]);
  }
  zip.end();
  await flushChunks();
}

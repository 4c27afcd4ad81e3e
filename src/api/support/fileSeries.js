import { attemptTask } from '../../utils/async';
import { runFileWrite } from './fileSharing';

const textEncoder = new TextEncoder();

function countBytes(text) {
  return textEncoder.encode(text).length;
}

/**
 * Streams rows through `writer` into a file, and starts another whenever a row
 * would take it past the optional `limits`: `{ rowCount, byteCount }`.
 */
export function createFileSeries(
  { files, logger },
  { baseName, writer, limits },
) {
  const paths = [];
  let file = createFile();

  function createFile() {
    return {
      path: null,
      buffer: writer.header,
      rowCount: 0,
      byteCount: countBytes(writer.header + writer.footer),
    };
  }

  function flushBuffer() {
    return runFileWrite(async () => {
      if (file.path) {
        await files.appendFile(file.path, file.buffer);
      } else {
        const suffix = paths.length > 0 ? `-part${paths.length + 1}` : '';
        const fileName = `${baseName}${suffix}.${writer.extension}`;
        file.path = await files.writeFile(fileName, file.buffer);
        paths.push(file.path);
      }
      file.buffer = '';
    });
  }

  async function closeFile() {
    file.buffer += writer.footer;
    await flushBuffer();
    file = createFile();
  }

  function exceedsLimits(byteCount) {
    return (
      file.rowCount >= limits.rowCount ||
      file.byteCount + byteCount > limits.byteCount
    );
  }

  async function writeRows(rows) {
    for (const row of rows) {
      const text = writer.formatRow(row);
      if (limits) {
        const byteCount = countBytes(writer.separator + text);
        if (exceedsLimits(byteCount)) {
          await closeFile();
        }
        file.byteCount += byteCount;
      }
      file.buffer += file.rowCount > 0 ? writer.separator + text : text;
      file.rowCount += 1;
    }
    await flushBuffer();
  }

  function deleteFiles() {
    return Promise.all(
      paths.map(path =>
        attemptTask(logger, 'deleteFile', () => files.deleteFile(path)),
      ),
    );
  }

  return { paths, writeRows, closeFile, deleteFiles };
}

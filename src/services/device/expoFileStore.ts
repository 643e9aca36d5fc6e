import { Directory, File, Paths } from 'expo-file-system';
import { StorageError } from '../errors';
import type { FileStore, StoredFile } from './FileStore';
import { HttpStatusError, runAbortableRequest } from './httpRequests';

/** Sufficient for a 1.5 MB photo at 100 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

async function deleteFile(path: string): Promise<void> {
  const file = getFile(path);
  if (file.exists) file.delete();
}

/** A process that is killed during the write leaves only the temporary file incomplete. */
async function writeFile(path: string, content: string | Uint8Array): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  try {
    const temporaryFile = getFile(temporaryPath);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(content);
    await temporaryFile.move(getFile(path), { overwrite: true });
  } catch (cause) {
    await deleteFile(temporaryPath);
    throw new StorageError(`Failed to write the file "${path}"`, { cause });
  }
}

function listFiles(directoryPath: string): StoredFile[] {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const path = `${directoryPath}/${entry.name}`;
    return entry instanceof File ? [{ path, byteCount: entry.size }] : listFiles(path);
  });
}

export const expoFileStore: FileStore = {
  getUri: (path) => Paths.join(Paths.document, path),
  async getByteCount(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },
  getFreeByteCount: async () => Paths.availableDiskSpace,
  listFiles: async (directory) => listFiles(directory),
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  writeText: writeFile,
  writeBytes: writeFile,
  deleteFile,
  async deleteDirectory(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (directory.exists) directory.delete();
  },
  async uploadFile(path, { url, headers }) {
    const file = getFile(path);
    if (!file.exists) throw new Error(`The file "${path}" does not exist`);
    const { status } = await runAbortableRequest(
      // The default iOS background session waits for a connection indefinitely instead of failing.
      (signal) => file.upload(url, { httpMethod: 'PUT', headers, sessionType: 'foreground', signal }),
      { timeoutMs: UPLOAD_TIMEOUT_MS },
    );
    if (status < 200 || status > 299) throw new HttpStatusError(status);
  },
};

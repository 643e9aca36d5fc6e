import { File, Paths } from 'expo-file-system';
import type { FileStore } from './FileStore';

export const expoFileStore: FileStore = {
  async readText(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.text() : null;
  },
  async writeText(path, text) {
    // A process that is killed during the write leaves only the temporary file incomplete.
    const temporaryFile = new File(Paths.document, `${path}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(text);
    await temporaryFile.move(new File(Paths.document, path), { overwrite: true });
  },
};

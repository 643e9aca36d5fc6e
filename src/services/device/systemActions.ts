import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { StorageError } from '../errors';

interface TextFile {
  fileName: string;
  text: string;
  mimeType: string;
}

export interface SystemActions {
  copyText(text: string): Promise<unknown>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<unknown>;
  playHaptic(kind: 'success' | 'selection'): Promise<unknown>;
  /** Opens the share sheet. A link must be part of `message`, because Android ignores a separate URL. */
  shareText(message: string): Promise<unknown>;
  /** Opens the share sheet for the local file at the absolute `uri`. */
  shareFile(file: { uri: string; mimeType: string }): Promise<unknown>;
  /** Opens the share sheet for a temporary file that contains `text`. */
  shareTextFile(file: TextFile): Promise<unknown>;
  /** Deletes the file that `shareTextFile` wrote last. */
  deleteSharedFile(): void;
}

const SHARED_DIRECTORY_NAME = 'shared';

function deleteSharedFile(): void {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/** The receiving app can read the file after the sheet closes, so it stays until the next share. */
function writeSharedFile({ fileName, text }: TextFile): string {
  try {
    deleteSharedFile();
    const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true });
    file.write(text);
    return file.uri;
  } catch (cause) {
    throw new StorageError(`Failed to write the shared file "${fileName}"`, { cause });
  }
}

export const systemActions: SystemActions = {
  copyText: (text) => setStringAsync(text),
  openUrl: (url) => openURL(url),
  openSettings: () => openSettings(),
  playHaptic: (kind) =>
    kind === 'success' ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync(),
  shareText: (message) => Share.share({ message }),
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  shareTextFile: async (file) => shareAsync(writeSharedFile(file), { mimeType: file.mimeType }),
  deleteSharedFile,
};

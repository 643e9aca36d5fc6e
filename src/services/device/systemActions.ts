import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';

export interface SystemActions {
  copyText(text: string): Promise<unknown>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  openSettings(): Promise<unknown>;
  playHaptic(kind: 'success' | 'selection'): Promise<unknown>;
  /** Opens the share sheet. A link must be part of `message`, because Android ignores a separate URL. */
  shareText(message: string): Promise<unknown>;
}

export const systemActions: SystemActions = {
  copyText: (text) => setStringAsync(text),
  openUrl: (url) => openURL(url),
  openSettings: () => openSettings(),
  playHaptic: (kind) =>
    kind === 'success' ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync(),
  shareText: (message) => Share.share({ message }),
};

import { getNativeModule } from '../../../test/support/device/getNativeModule';
import { File } from 'expo-file-system';
import { Linking, Share } from 'react-native';
import { systemActions } from './systemActions';

const clipboardModule = getNativeModule('ExpoClipboard');
const hapticsModule = getNativeModule('ExpoHaptics');
const sharingModule = getNativeModule('ExpoSharing');

const GPX_FILE = { fileName: 'list.gpx', text: '<gpx>Wānaka</gpx>', mimeType: 'application/gpx+xml' };
const GPX_URI = 'file:///mock/cache/shared/list.gpx';

test('shares text as a named local file', async () => {
  await systemActions.shareTextFile(GPX_FILE);

  expect(sharingModule.shareAsync).toHaveBeenLastCalledWith(GPX_URI, { mimeType: 'application/gpx+xml' });
  expect(await new File(GPX_URI).text()).toBe('<gpx>Wānaka</gpx>');
});

test('deletes the previously shared file', async () => {
  await systemActions.shareTextFile(GPX_FILE);

  await systemActions.shareTextFile({ fileName: 'data.json', text: '{}', mimeType: 'application/json' });

  expect(new File(GPX_URI).exists).toBe(false);
});

test('shares an existing file', async () => {
  await systemActions.shareFile({ uri: 'file:///mock/cache/passport.png', mimeType: 'image/png' });

  expect(sharingModule.shareAsync).toHaveBeenLastCalledWith('file:///mock/cache/passport.png', {
    mimeType: 'image/png',
  });
});

test('shares a link within the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await systemActions.shareText('Follow my trip: https://fantail.example/t/token');

  expect(share).toHaveBeenCalledWith({ message: 'Follow my trip: https://fantail.example/t/token' });
});

test('copies text', async () => {
  await systemActions.copyText('-39.27012, 174.09563');

  expect(clipboardModule.setStringAsync).toHaveBeenCalledWith('-39.27012, 174.09563', {});
});

test('plays the success haptic', async () => {
  await systemActions.playHaptic('success');

  expect(hapticsModule.notificationAsync).toHaveBeenCalledWith('success');
});

test('rejects when no app opens a URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(systemActions.openUrl('geo:-39.27,174.09')).rejects.toThrow('No Activity found');
});

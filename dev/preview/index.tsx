import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import type { NativeViews } from '../../src/contexts/NativeViewsContext';
import { createServices } from '../../src/services/createServices';
import { createDevAppConfig } from '../createDevAppConfig';
import { createEmulatorClient } from '../createEmulatorClient';
import { consoleCrashReporter } from '../fakes/consoleCrashReporter';
import { createFakeIdentityProviders } from '../fakes/createFakeIdentityProviders';
import { requestTestLogin, TestLoginPicker } from '../fakes/TestLoginPicker';
import { createPreviewDeviceAdapters } from './device/createPreviewDeviceAdapters';
import { PreviewArticleView } from './PreviewArticleView';
import { PreviewCameraViewfinder } from './PreviewCameraViewfinder';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewTileMap } from './PreviewTileMap';

/** React Native for Web reports a `fontScale` of 1, and resets it on each resize. */
function applyFontScale(): void {
  Dimensions.get('window').fontScale = window.fontScale ?? 1;
}

async function startPreview(): Promise<void> {
  const { hostname, search } = window.location;
  // The benchmark selects an emulator project that holds its generated data.
  const projectId = new URLSearchParams(search).get('projectId') ?? undefined;
  const device = await createPreviewDeviceAdapters();

  const services = createServices({
    config: { ...createDevAppConfig(hostname), hasGoogleMapsKey: true },
    crashReporter: consoleCrashReporter,
    createFirebaseClient: () =>
      createEmulatorClient({ host: hostname, persistence: browserLocalPersistence, projectId }),
    device,
    identityProviders: createFakeIdentityProviders(requestTestLogin),
    storage: AsyncStorage,
  });

  const nativeViews: NativeViews = {
    ArticleView: PreviewArticleView,
    CameraViewfinder: PreviewCameraViewfinder,
    DatePicker: PreviewDatePicker,
    TileMap: PreviewTileMap,
  };

  window.preview = {
    services,
    signIn: (login) =>
      services.accounts.signInWithProvider(createFakeIdentityProviders(async () => login).google),
  };

  registerRootComponent(function PreviewApp() {
    return (
      <>
        <App services={services} nativeViews={nativeViews} />
        <TestLoginPicker />
      </>
    );
  });
}

applyFontScale();
Dimensions.addEventListener('change', applyFontScale);
void startPreview();

import { render, screen } from '@testing-library/react-native';
import type { FakeLocationState } from '../../dev/fakes/createFakeLocationProvider';
import { App } from '../../src/App';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './createTestPhone';
import { FakeArticleView } from './views/FakeArticleView';
import { FakeCameraViewfinder } from './views/FakeCameraViewfinder';
import { FakeDatePicker } from './views/FakeDatePicker';
import { FakeTileMap } from './views/FakeTileMap';

const FAKE_VIEWS = {
  ArticleView: FakeArticleView,
  CameraViewfinder: FakeCameraViewfinder,
  DatePicker: FakeDatePicker,
  TileMap: FakeTileMap,
};

// The emulators answer at any time, so React schedules updates as on a phone instead of requiring act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

export async function renderPhone(phone: TestPhone) {
  render(<App services={phone.services} nativeViews={FAKE_VIEWS} />);
  await screen.findAllByRole('button');
}

export interface RenderAppOptions extends TestPhoneOptions {
  location?: Partial<FakeLocationState>;
}

/** Renders the whole app on a new test phone that is connected to the emulators. */
export async function renderApp({ location = {}, ...phoneOptions }: RenderAppOptions = {}) {
  const phone = await createTestPhone(phoneOptions);
  phone.device.location.setState(location);
  await renderPhone(phone);
  return phone;
}

export async function restartApp(phone: TestPhone) {
  screen.unmount();
  await phone.restartServices();
  await renderPhone(phone);
}

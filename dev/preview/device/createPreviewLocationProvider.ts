import {
  createFakeLocationProvider,
  type FakeLocationProvider,
} from '../../fakes/createFakeLocationProvider';

const STORAGE_KEY = 'previewLocation';

declare global {
  interface Window {
    /** `previewLocation.setState` moves the simulated phone, from a scenario or from the browser's console. */
    previewLocation: FakeLocationProvider;
  }
}

/** Simulated sensors whose state survives a reload, as a phone's permission and position survive a restart. */
export function createPreviewLocationProvider(): FakeLocationProvider {
  const location = createFakeLocationProvider();
  location.setState(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'));
  location.subscribe((state) => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  window.previewLocation = location;
  return location;
}

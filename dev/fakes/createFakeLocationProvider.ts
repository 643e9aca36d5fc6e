import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  Heading,
  LocationAccess,
  LocationProvider,
  Position,
} from '../../src/services/device/LocationProvider';

export interface FakeLocationState {
  access: LocationAccess;
  /** The access that results from the permission prompt. */
  promptResult: LocationAccess;
  /** Null while the receiver has no fix. */
  position: Position | null;
  /** Null on a device without a compass. */
  heading: Heading | null;
  /** Makes every watch fail. */
  hasSensorFailure: boolean;
}

export interface FakeLocationProvider extends LocationProvider, StoreApi<FakeLocationState> {
  getActiveWatchCount(): number;
}

/** The North Egmont road end on Taranaki Maunga. */
const DEFAULT_POSITION = { lat: -39.27012, lng: 174.09563, accuracyM: 8 };

/** Simulated sensors, which `setState` controls. */
export function createFakeLocationProvider(): FakeLocationProvider {
  const store = createStore<FakeLocationState>(() => ({
    access: 'undetermined',
    promptResult: 'precise',
    position: DEFAULT_POSITION,
    heading: { degrees: 0, isCalibrated: true },
    hasSensorFailure: false,
  }));
  const activeWatches = new Set<() => void>();

  function startWatch<Reading>(
    selectReading: (state: FakeLocationState) => Reading | null,
    onReading: (reading: Reading) => void,
    onFailure: () => void,
  ): () => void {
    function emitReading(): void {
      if (!activeWatches.has(emitReading)) return;
      const reading = selectReading(store.getState());
      if (store.getState().hasSensorFailure) onFailure();
      else if (reading) onReading(reading);
    }

    activeWatches.add(emitReading);
    void Promise.resolve().then(emitReading);
    return () => void activeWatches.delete(emitReading);
  }

  store.subscribe(() => activeWatches.forEach((emitReading) => emitReading()));

  return {
    ...store,
    getActiveWatchCount: () => activeWatches.size,
    getAccess: async () => store.getState().access,
    async requestAccess() {
      const { access, promptResult } = store.getState();
      if (access === 'undetermined') store.setState({ access: promptResult });
      return store.getState().access;
    },
    openServicesSettings: async () => undefined,
    getLastPosition: async () => store.getState().position,
    watchPosition: (_accuracy, onPosition, onFailure) =>
      startWatch((state) => state.position, onPosition, onFailure),
    watchHeading: (onHeading, onFailure) => startWatch((state) => state.heading, onHeading, onFailure),
  };
}

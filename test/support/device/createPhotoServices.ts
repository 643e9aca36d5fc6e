import { createInMemoryStorage } from '../createInMemoryStorage';
import { createFakeDeviceAdapters } from './createFakeDeviceAdapters';

export function createPhotoServices() {
  return {
    device: createFakeDeviceAdapters(),
    storage: createInMemoryStorage(),
    crashReporter: { recordError: jest.fn() },
  };
}

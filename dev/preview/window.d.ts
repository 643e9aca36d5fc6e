import type { Services } from '../../src/services/createServices';
import type { TestLogin } from '../testLogins';

declare global {
  interface Window {
    /** Lets screenshot scenarios and benchmarks set up state without stepping through the screens. */
    preview: { services: Services; signIn(login: TestLogin): Promise<unknown> };
  }
}

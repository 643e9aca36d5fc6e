import type { Services } from '../../src/services/createServices';
import type { TestLogin } from '../testLogins';

declare global {
  interface Window {
    /** The system text size of a screenshot run, as a multiple of the default. */
    fontScale?: number;
    /** Lets screenshot scenarios and benchmarks set up state without stepping through the screens. */
    preview: { services: Services; signIn(login: TestLogin): Promise<unknown> };
  }
}

import type { PreviewDriver } from './createPreviewDriver';

/** Steps through the preview from a fresh browser profile and captures each state on the way. */
export type Scenario = (driver: PreviewDriver) => Promise<void>;

/** Each file in `scenarios/` exports a `SCENARIOS` constant of this type. */
export type ScenariosByName = Record<string, Scenario>;

import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Scenario, ScenariosByName } from './Scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

interface NamedScenario {
  /** The file's stem and the key in its `SCENARIOS`, joined with ".". */
  name: string;
  scenario: Scenario;
}

async function loadScenarioFile(fileName: string): Promise<NamedScenario[]> {
  const { SCENARIOS }: { SCENARIOS: ScenariosByName } = await import(path.join(SCENARIO_DIRECTORY, fileName));
  const fileStem = path.parse(fileName).name;
  return Object.entries(SCENARIOS).map(([key, scenario]) => ({ name: `${fileStem}.${key}`, scenario }));
}

/** Returns the scenarios whose name starts with one of `namePrefixes`, or all when the array is empty. */
export async function loadScenarios(namePrefixes: string[]): Promise<NamedScenario[]> {
  const scenarios = (await Promise.all(readdirSync(SCENARIO_DIRECTORY).map(loadScenarioFile))).flat();
  if (namePrefixes.length === 0) return scenarios;

  const names = scenarios.map(({ name }) => name);
  const unknownPrefix = namePrefixes.find((prefix) => !names.some((name) => name.startsWith(prefix)));
  if (unknownPrefix)
    throw new RangeError(
      `No scenario name starts with "${unknownPrefix}". The names are: ${names.join(', ')}`,
    );
  return scenarios.filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
}

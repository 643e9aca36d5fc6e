import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runScript } from '../scripts/runScript';
import { ensureBackend } from '../scripts/startBackend';
import { ensurePreview } from '../scripts/startPreview';
import { launchChromium } from './launchChromium';
import { PHONE_PROFILES } from './phoneProfiles';
import { runScenario } from './runScenario';
import type { Scenario, ScenariosByName } from './Scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** Returns the scenarios whose name, FILE.KEY, starts with one of `namePrefixes`, or all when there is none. */
async function loadScenarios(namePrefixes: string[]): Promise<[string, Scenario][]> {
  const prefixes = namePrefixes.length > 0 ? namePrefixes : [''];
  const scenarios: [string, Scenario][] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const { name: fileStem } = path.parse(fileName);
    if (!prefixes.some((prefix) => fileStem.startsWith(prefix) || prefix.startsWith(`${fileStem}.`)))
      continue;
    const { SCENARIOS }: { SCENARIOS: ScenariosByName } = await import(
      path.join(SCENARIO_DIRECTORY, fileName)
    );
    Object.entries(SCENARIOS).forEach(([key, scenario]) => scenarios.push([`${fileStem}.${key}`, scenario]));
  }
  return scenarios.filter(([name]) => prefixes.some((prefix) => name.startsWith(prefix)));
}

runScript(async (onExit) => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { phone: { type: 'string', default: 'standard' } },
  });
  const profile = PHONE_PROFILES[values.phone];
  if (!profile)
    throw new RangeError(
      `--phone must be one of ${Object.keys(PHONE_PROFILES).join(', ')}, received ${values.phone}`,
    );
  const scenarios = await loadScenarios(positionals);
  if (scenarios.length === 0) throw new RangeError(`No scenario name starts with: ${positionals.join(', ')}`);

  const browser = await launchChromium();
  onExit(() => browser.close());
  await Promise.all([ensureBackend(onExit), ensurePreview(onExit)]);
  const outputDirectory = path.join('screenshots', values.phone);

  let failureCount = 0;
  for (const [name, scenario] of scenarios) {
    const errorMessages = await runScenario({ browser, name, scenario, profile, outputDirectory });
    console.log([`${errorMessages.length === 0 ? 'ok  ' : 'FAIL'} ${name}`, ...errorMessages].join('\n'));
    if (errorMessages.length > 0) failureCount++;
  }
  console.log(`Screenshots are in ${outputDirectory}, and contact sheets in ${outputDirectory}/sheets.`);
  return failureCount === 0 ? 0 : 1;
});

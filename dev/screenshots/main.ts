import path from 'node:path';
import { parseArgs } from 'node:util';
import { runScript } from '../scripts/runScript';
import { ensureBackend } from '../scripts/startBackend';
import { ensurePreview } from '../scripts/startPreview';
import { launchChromium } from './launchChromium';
import { loadScenarios } from './loadScenarios';
import { PHONE_PROFILES } from './phoneProfiles';
import { runScenario } from './runScenario';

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

  const browser = await launchChromium();
  onExit(() => browser.close());
  await Promise.all([ensureBackend(onExit), ensurePreview(onExit)]);
  const outputDirectory = path.join('screenshots', values.phone);

  let failureCount = 0;
  for (const { name, scenario } of scenarios) {
    const errorMessages = await runScenario({ browser, name, scenario, profile, outputDirectory });
    console.log([`${errorMessages.length === 0 ? 'ok  ' : 'FAIL'} ${name}`, ...errorMessages].join('\n'));
    if (errorMessages.length > 0) failureCount++;
  }
  console.log(`Screenshots are in ${outputDirectory}, and contact sheets in ${outputDirectory}/sheets.`);
  return failureCount === 0 ? 0 : 1;
});

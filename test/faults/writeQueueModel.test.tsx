import fc from 'fast-check';
import { setTimeout as sleep } from 'node:timers/promises';
import { getPlace } from '../../dev/seed/getPlace';
import { StorageError } from '../../src/services/errors';
import { waitUntil } from '../support/waitUntil';
import { FAULT_COMMANDS } from './faultCommands';
import { createSystem, getExpectedState, readServerState } from './faultModel';
import { USER_COMMANDS } from './userCommands';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 15);
const SEED = Number(process.env.FAULT_SEED ?? 1);
/** The `path` of a failure report. With its seed, it replays the failed sequence. */
const REPLAY_PATH = process.env.FAULT_PATH;
const SEQUENCE_TIMEOUT_MS = 150_000;

const stepArbitrary = fc.record({
  commandName: fc.constantFrom(...Object.keys(USER_COMMANDS), ...Object.keys(FAULT_COMMANDS)),
  placeSlug: fc.constantFrom('timaru', 'bluff'),
  photoCount: fc.constantFrom(0, 1),
  // The delay decides how far the requests of this step get before the next step interrupts them.
  delayMs: fc.constantFrom(0, 5, 20, 60),
});

async function runStep(system, { commandName, placeSlug, photoCount, delayMs }, stepIndex) {
  const input = { place: getPlace(placeSlug), text: `Text of step ${stepIndex}`, photoCount };
  try {
    await FAULT_COMMANDS[commandName]?.(system);
    await USER_COMMANDS[commandName]?.(system.phone.services, system.accounts[0], input);
  } catch (error) {
    // The user is told of a storage failure, so that action does not count as saved.
    if (!(error instanceof StorageError)) throw error;
  }
  await sleep(delayMs);
}

async function switchAccountAndFlush(system) {
  await FAULT_COMMANDS.switchAccount(system);
  const { writeQueues } = system.phone.services;
  const { uid } = system.accounts[0].user;
  await waitUntil(() => {
    system.phone.device.network.emitForeground();
    expect(writeQueues.store.getState().changes.filter((change) => change.uid === uid)).toEqual([]);
  }, 60_000);
}

test(
  'no saved action is lost, duplicated or sent as another user',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 8, maxLength: 20 }),
      async (steps) => {
        const system = await createSystem();

        for (const [stepIndex, step] of steps.entries()) await runStep(system, step, stepIndex);
        await switchAccountAndFlush(system);
        await switchAccountAndFlush(system);
        await system.phone.dispose();

        expect(await Promise.all(system.accounts.map(readServerState))).toEqual(
          system.accounts.map(getExpectedState),
        );
      },
    );

    await fc.assert(property, {
      numRuns: SEQUENCE_COUNT,
      seed: SEED,
      path: REPLAY_PATH,
      // Jest's own timeout would report no counterexample.
      timeout: SEQUENCE_TIMEOUT_MS,
      unbiased: true,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  (SEQUENCE_COUNT + 1) * SEQUENCE_TIMEOUT_MS,
);

import { runInTimeSlices } from './runInTimeSlices';

let clockMs = 0;

function* runSlowSteps(events) {
  for (const stepName of ['first step', 'second step']) {
    events.push(stepName);
    clockMs += 100;
    yield;
  }
  return 'result';
}

beforeEach(() => jest.spyOn(performance, 'now').mockImplementation(() => clockMs));
afterEach(() => jest.restoreAllMocks());

test('resolves with the result of the computation', async () => {
  await expect(runInTimeSlices(runSlowSteps([]))).resolves.toBe('result');
});

test('lets a waiting event run between slices', async () => {
  const events = [];
  setTimeout(() => events.push('touch'), 0);

  await runInTimeSlices(runSlowSteps(events));

  expect(events).toEqual(['first step', 'touch', 'second step']);
});

test('runs no step after an abort', async () => {
  const events = [];
  const controller = new AbortController();
  const result = runInTimeSlices(runSlowSteps(events), controller.signal);

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(events).toEqual(['first step']);
});

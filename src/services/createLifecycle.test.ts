import { createLifecycle } from './createLifecycle';

const TASK_ERROR = new Error('The task failed');

function createFixtureWithFailingTask() {
  const crashReporter = { recordError: jest.fn() };
  const lifecycle = createLifecycle(crashReporter);
  lifecycle.runAfterLaunch(() => {
    throw TASK_ERROR;
  });
  return { crashReporter, lifecycle };
}

test('runs the deferred tasks that follow one that throws', () => {
  const { lifecycle } = createFixtureWithFailingTask();
  const runTask = jest.fn();
  lifecycle.runAfterLaunch(runTask);

  lifecycle.completeLaunch();

  expect(runTask).toHaveBeenCalledTimes(1);
});

test('reports the error of a deferred task', () => {
  const { crashReporter, lifecycle } = createFixtureWithFailingTask();

  lifecycle.completeLaunch();

  expect(crashReporter.recordError).toHaveBeenCalledWith(TASK_ERROR);
});

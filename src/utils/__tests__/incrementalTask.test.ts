import { runInTimeSlices } from '../incrementalTask';

/** Takes 30 ms of fake time per step. */
function* runSlowSteps(onStep = () => {}) {
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    onStep();
    jest.setSystemTime(Date.now() + 30);
    yield progress;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports progress after each slice of 50 ms', async () => {
  const onProgress = jest.fn();

  const promise = runInTimeSlices(runSlowSteps(), { onProgress });
  await jest.runAllTimersAsync();

  expect(await promise).toBe('result');
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('runs no further slice after the signal is aborted', async () => {
  const onStep = jest.fn();
  const controller = new AbortController();

  const promise = runInTimeSlices(runSlowSteps(onStep), { signal: controller.signal });
  controller.abort();
  jest.runAllTimers();

  await expect(promise).rejects.toThrow('aborted');
  expect(onStep).toHaveBeenCalledTimes(2);
});

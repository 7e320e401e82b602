/** A computation that can be suspended. Each yielded value is its progress, from 0 to 1. */
export type IncrementalTask<Result> = Generator<number, Result, void>;

export interface TaskOptions {
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

const TIME_SLICE_MS = 50;

export function runSynchronously<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Resolves after pending input and rendering have been processed. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` in slices of TIME_SLICE_MS. Rejects between two slices if `signal` is aborted. */
export async function runInTimeSlices<Result>(
  task: IncrementalTask<Result>,
  { onProgress, signal }: TaskOptions = {},
): Promise<Result> {
  let sliceStart = Date.now();
  let step = task.next();
  while (!step.done) {
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      if (signal?.aborted) {
        throw new Error('The task was aborted');
      }
      sliceStart = Date.now();
    }
    step = task.next();
  }
  return step.value;
}

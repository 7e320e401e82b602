export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation exceeded its timeout of ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Runs `operation`. After `timeoutMs`, rejects with a TimeoutError and aborts the signal. */
export async function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new TimeoutError(timeoutMs));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

import type { Computation } from '@fantail/domain';

const TIME_SLICE_MS = 24;

/** Runs `computation`, and returns to the event loop after each time slice so that touches are handled. */
export async function runInTimeSlices<Result>(
  computation: Computation<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  while (!signal?.aborted) {
    const sliceEndMs = performance.now() + TIME_SLICE_MS;
    do {
      const step = computation.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEndMs);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  throw new Error('The computation was aborted by its signal');
}

/** A long calculation that yields after each short step, so that its caller can return to the event loop. */
export type Computation<Result> = Generator<void, Result, void>;

export function runToCompletion<Result>(computation: Computation<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}

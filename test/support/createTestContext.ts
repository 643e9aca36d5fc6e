import { createInProcessContext } from '../../dev/functions/createInProcessContext';
import type { FunctionContext } from '../../functions/src/common/FunctionContext';
import { admin } from './admin';

/** Returns a context for calling a function's handler in the test process, for example with a fixed clock. */
export function createTestContext(overrides: Partial<FunctionContext> = {}): FunctionContext {
  return { ...createInProcessContext(admin), ...overrides };
}

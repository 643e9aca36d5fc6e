import { EDIT_CONFLICT_CODE } from '@fantail/domain';
import { RejectionError } from '../errors';

export function isEditConflict(error: unknown): boolean {
  return error instanceof RejectionError && error.code === EDIT_CONFLICT_CODE;
}

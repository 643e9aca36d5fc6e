import type { PropsWithChildren } from 'react';
import { isEditConflict } from '../../services/editor/isEditConflict';
import { getErrorMessage } from '../../services/errors';
import { Button } from '../common/Button';
import { FieldError } from '../common/FieldError';

interface SaveFooterProps extends PropsWithChildren {
  error: Error | null;
  isReloading: boolean;
  onReload: () => void;
}

/** Shows why a save failed above the submit buttons. After a conflict, a reload button replaces them. */
export function SaveFooter({ error, isReloading, onReload, children }: SaveFooterProps) {
  return (
    <>
      {error && <FieldError message={`Not saved. ${getErrorMessage(error)}`} />}
      {isEditConflict(error) ? (
        <Button
          label="Load the latest version"
          iconName="refresh"
          isLoading={isReloading}
          onPress={onReload}
        />
      ) : (
        children
      )}
    </>
  );
}

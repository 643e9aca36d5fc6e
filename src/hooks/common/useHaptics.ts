import { useCallback } from 'react';
import { useServices } from '../../contexts/ServicesContext';

export function useHaptics(): (kind: 'success' | 'selection') => void {
  const { device, crashReporter } = useServices();
  return useCallback(
    (kind) => void device.system.playHaptic(kind).catch(crashReporter.recordError),
    [device, crashReporter],
  );
}

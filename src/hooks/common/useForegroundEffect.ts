import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Calls `listener` each time the app returns to the foreground, for example from Settings. */
export function useForegroundEffect(listener: () => void): void {
  const { network } = useServices().device;
  const handleForeground = useEffectEvent(listener);
  useEffect(() => network.onForeground(() => handleForeground()), [network]);
}

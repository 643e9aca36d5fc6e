import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import type { CarSpot, CarSpotDetails } from '../../services/carSpot/carSpotSchemas';
import { isLocationGranted } from '../../services/device/LocationProvider';
import { useErrorToast } from '../common/useErrorToast';
import { useHaptics } from '../common/useHaptics';
import { useLocationAccess } from '../location/useLocationAccess';

export type SaveFailure = 'denied' | 'servicesOff' | 'noFix';

export interface CarSpotActions {
  isLocating: boolean;
  /** The reason why the last Save Spot failed. An access failure ends as soon as access is granted. */
  saveFailure: SaveFailure | null;
  saveSpot: (details: CarSpotDetails) => void;
  cancelSave: () => void;
  clearSpot: () => void;
}

export function useCarSpotActions(): CarSpotActions {
  const { carSpot } = useServices();
  const { showToast } = useFeedback();
  const showError = useErrorToast();
  const playHaptic = useHaptics();
  const { access, requestAccess } = useLocationAccess();
  const [status, setStatus] = useState<'idle' | 'locating' | 'noAccess' | 'noFix'>('idle');
  const controllerRef = useRef<AbortController>(null);

  const cancelSave = useCallback(() => {
    controllerRef.current?.abort();
    setStatus('idle');
  }, []);

  useFocusEffect(useCallback(() => cancelSave, [cancelSave]));

  async function replaceSpot(spot: CarSpot | null): Promise<void> {
    const previousSpot = await carSpot.replaceSpot(spot);
    setStatus('idle');
    if (spot) playHaptic('success');
    if (previousSpot)
      showToast({
        message: spot ? 'New spot saved' : 'Spot cleared',
        action: { label: 'Undo', onPress: () => void carSpot.replaceSpot(previousSpot).catch(showError) },
      });
    else if (spot) showToast({ message: 'Spot saved' });
  }

  async function saveSpot(details: CarSpotDetails): Promise<void> {
    const controller = new AbortController();
    controllerRef.current?.abort();
    controllerRef.current = controller;

    if (!isLocationGranted(await requestAccess())) return setStatus('noAccess');
    if (controller.signal.aborted) return;
    setStatus('locating');
    const spot = await carSpot.locateSpot(details, controller.signal);
    if (spot) await replaceSpot(spot);
    else if (!controller.signal.aborted) setStatus('noFix');
  }

  function handleError(error: unknown): void {
    setStatus('idle');
    showError(error);
  }

  function getSaveFailure(): SaveFailure | null {
    if (status === 'noFix') return status;
    return status === 'noAccess' && (access === 'denied' || access === 'servicesOff') ? access : null;
  }

  return {
    isLocating: status === 'locating',
    saveFailure: getSaveFailure(),
    saveSpot: (details) => void saveSpot(details).catch(handleError),
    cancelSave,
    clearSpot: () => void replaceSpot(null).catch(handleError),
  };
}

import { useServices } from '../../contexts/ServicesContext';
import { useErrorToast } from '../common/useErrorToast';

export function useShareGpx(): (fileName: string, text: string) => void {
  const { system } = useServices().device;
  const showError = useErrorToast();
  return (fileName, text) =>
    void system.shareTextFile({ fileName, text, mimeType: 'application/gpx+xml' }).catch(showError);
}

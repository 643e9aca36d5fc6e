import { useServices } from '../../contexts/ServicesContext';
import { Notice } from '../common/Notice';

export function SuspensionNotice() {
  const { contactEmail } = useServices().config;
  return (
    <Notice
      tone="error"
      title="You can’t post at the moment"
      message={`An editor has suspended you from the community. Write to ${contactEmail} to ask why.`}
    />
  );
}

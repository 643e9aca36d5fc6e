import { useActivitySearch, type SearchFilters } from '../../hooks/search/useSearch';
import { formatCount } from '../../utils/formatters';
import { Button } from '../common/Button';

interface ActivityMatchesButtonProps {
  filters: SearchFilters;
  onPress: () => void;
}

/** Leads to the Things to do segment when the query has matches there. */
export function ActivityMatchesButton({ filters, onPress }: ActivityMatchesButtonProps) {
  const matchCount = useActivitySearch(filters).length;
  if (matchCount === 0) return null;
  return <Button label={`See ${formatCount(matchCount, 'thing')} to do`} onPress={onPress} />;
}

import type { ListWrite } from '@fantail/domain';

export function describeListWrite({ action, item: { title, note } }: ListWrite): string {
  switch (action) {
    case 'add':
      return `Add ${title} to your list`;
    case 'checkOff':
      return `Check off ${title}`;
    case 'uncheck':
      return `Move ${title} back to To Do`;
    case 'setVisitDate':
      return `Change the date you visited ${title}`;
    case 'removeFromTrip':
      return `Take ${title} off your trip`;
    case 'move':
      return `Reorder ${title}`;
    case 'setNote':
      return note === '' ? `Clear your note on ${title}` : `Note on ${title}: “${note}”`;
    case 'remove':
      return `Remove ${title} from your list`;
    case 'restore':
      return `Put ${title} back`;
  }
}

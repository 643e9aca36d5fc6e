import { ListItemScreen } from '../../screens/ListItemScreen';
import { UnsentChangesScreen } from '../../screens/UnsentChangesScreen';
import { FORM_SCREEN_OPTIONS, Stack } from '../Stack';

export type ListRoutes = {
  ListItem: { itemId: string };
  UnsentChanges: undefined;
};

export const listScreens = (
  <>
    <Stack.Screen name="ListItem" getComponent={() => ListItemScreen} options={FORM_SCREEN_OPTIONS} />
    <Stack.Screen name="UnsentChanges" getComponent={() => UnsentChangesScreen} />
  </>
);

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns the number of times that the screen has regained focus. */
export function useRefocusCount(): number {
  const isFocused = useIsFocused();
  const [state, setState] = useState({ isFocused, count: 0 });
  if (isFocused !== state.isFocused)
    setState({ isFocused, count: isFocused ? state.count + 1 : state.count });
  return state.count;
}

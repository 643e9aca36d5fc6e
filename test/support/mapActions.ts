import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Reports a layout to each mounted map. A map draws nothing before that, and Jest performs no layout. */
export async function layoutMaps(size = { width: 390, height: 760 }) {
  for (const viewport of await screen.findAllByTestId('map-viewport', { includeHiddenElements: true })) {
    fireEvent(viewport, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  }
}

/** Taps the interactive outline map at a position in screen points. */
export async function tapOutlineMap(position: { x: number; y: number }) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, ...position }]),
  );
}

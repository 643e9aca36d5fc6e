import { render, renderHook } from '@testing-library/react-native';
import { Ionicons } from '../../constants/iconSets';
import { useRegisterOpenSheet } from '../../hooks/common/useOpenSheets';
import { Toast } from './Toast';

beforeAll(() => Ionicons.loadFont());

test.each([
  ['dismisses a confirmation', { message: 'Draft saved' }, 1],
  ['keeps an error', { message: 'Not saved', isError: true }, 0],
  ['keeps an Undo', { message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } }, 0],
])('%s when a sheet opens', (_title, options, expectedCount) => {
  const onDismiss = jest.fn();
  render(<Toast options={options} onDismiss={onDismiss} />);

  renderHook(() => useRegisterOpenSheet(true));

  expect(onDismiss).toHaveBeenCalledTimes(expectedCount);
});

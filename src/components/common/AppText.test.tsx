import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

test.each([
  [false, 22],
  [true, undefined],
])('with adjustsFontSizeToFit set to %s, has the line height %s', (adjustsFontSizeToFit, expectedHeight) => {
  render(<AppText adjustsFontSizeToFit={adjustsFontSizeToFit}>Piha</AppText>);

  expect(StyleSheet.flatten(screen.getByText('Piha').props.style).lineHeight).toBe(expectedHeight);
});

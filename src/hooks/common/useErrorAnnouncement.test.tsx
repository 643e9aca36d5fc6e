import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { FieldError } from '../../components/common/FieldError';
import { Notice } from '../../components/common/Notice';
import { RatingField } from '../../components/contribute/RatingField';

jest.mock('../../components/common/Icon', () => ({ Icon: () => null }));
jest.mock('./useHaptics');

test.each([
  ['a field error', 'ios', ['Too long'], <FieldError key="field" message="Too long" />],
  ['an error notice', 'ios', ['Not sent'], <Notice key="error" tone="error" message="Not sent" />],
  ['a rating error', 'ios', ['No stars'], <RatingField key="rating" value={null} errorMessage="No stars" />],
  ['another notice', 'ios', [], <Notice key="info" tone="info" message="Offline" />],
  ['a field error', 'android', [], <FieldError key="field" message="Too long" />],
])('for %s on %s, announces %j', (_description, platform, expectedMessages, element) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

  render(element);

  expect(announce.mock.calls.map(([message]) => message)).toEqual(expectedMessages);
});

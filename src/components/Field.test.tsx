import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Field } from './Field';

test('announces an error only on iOS, which has no live regions', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');

  await renderAsync(<Field label="Plate" error="Enter the plate." />);

  const expected = Platform.select({ ios: ['Enter the plate.'], android: [] });
  expect(announce.mock.calls.map(([message]) => message)).toEqual(expected);
});

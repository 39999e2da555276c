import { createTestContext } from '@/testing/createTestContext';

import { openDialer } from './contactLinks';

it.each([
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['+44 (0)20 7946-0958', 'tel:+442079460958'],
  ['(020) 7946.0958', 'tel:02079460958'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  const context = await createTestContext();

  await openDialer(context, phoneNumber);

  expect(context.platform.fake.openedUrls).toEqual([expectedUrl]);
});

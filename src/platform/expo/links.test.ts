import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { links } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it("opens the system's map with the address as one query value", async () => {
  await links.openMap('Unit #4, R&D Park');

  const prefix = Platform.select({ ios: 'https://maps.apple.com/', android: 'geo:0,0' });
  expect(openURL).toHaveBeenCalledWith(`${prefix}?q=Unit%20%234%2C%20R%26D%20Park`);
});

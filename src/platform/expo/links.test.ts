import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { links } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

it("opens the system's map with the address as one query value", async () => {
  await links.openMap('Unit #4, R&D Park');

  const prefix = Platform.select({ ios: 'https://maps.apple.com/', android: 'geo:0,0' });
  expect(openURL).toHaveBeenCalledWith(`${prefix}?q=Unit%20%234%2C%20R%26D%20Park`);
});

it('opens the SMS app with the leading spaces and separators of the body encoded', async () => {
  await links.openSms('+447700900123', '  setparam 2005:5027;2006:0');

  const prefix = Platform.select({ ios: 'sms:+447700900123&', android: 'sms:+447700900123?' });
  expect(openURL).toHaveBeenCalledWith(`${prefix}body=%20%20setparam%202005%3A5027%3B2006%3A0`);
});

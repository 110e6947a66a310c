import { impactAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import { deviceColorSchemeSource } from '../colorScheme/deviceColorSchemeSource';
import { deviceHaptics } from '../haptics/deviceHaptics';
import { deviceLocaleSource } from '../locale/deviceLocaleSource';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test('a tick plays a medium impact', () => {
  jest.mocked(impactAsync).mockResolvedValue();

  deviceHaptics.play('tick');

  expect(impactAsync).toHaveBeenCalledWith('medium');
});

test('a German device gives euros, metric units, a decimal comma and a 24-hour clock', () => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: true }]);
  jest
    .mocked(getLocales)
    .mockReturnValue([
      { languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',' },
    ]);

  expect(deviceLocaleSource.getLocale()).toMatchObject({
    currency: 'EUR',
    units: 'metric',
    decimalSeparator: ',',
    uses24HourClock: true,
  });
});

test('a locale without a region gives US dollars', () => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: null }]);
  jest.mocked(getLocales).mockReturnValue([{ languageTag: 'en', currencyCode: null }]);

  expect(deviceLocaleSource.getLocale().currency).toBe('USD');
});

test('the system appearance removes the override of the native colour scheme', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  deviceColorSchemeSource.applyAppearance('system', 'white');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

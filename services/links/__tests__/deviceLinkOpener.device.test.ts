import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { deviceLinkOpener } from '../deviceLinkOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('a web address opens in the in-app browser', async () => {
  await deviceLinkOpener.openInBrowser('https://example.com/');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/');
});

test('a phone URL goes to the system', async () => {
  await deviceLinkOpener.openInApp('tel:5550142');

  expect(openURL).toHaveBeenCalledWith('tel:5550142');
});

test('a URL that no app handles rejects', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(deviceLinkOpener.openInApp('tel:5550142')).rejects.toThrow('Unable to open URL');
});

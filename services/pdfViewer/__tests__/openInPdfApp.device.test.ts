import { startActivityAsync } from 'expo-intent-launcher';

import { openInPdfApp } from '../openInPdfApp';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ contentUri: 'content://a.pdf' })) }));

test('the other app gets a content URI with the permission to read it', async () => {
  await openInPdfApp('file:///media/a.pdf');

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://a.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});

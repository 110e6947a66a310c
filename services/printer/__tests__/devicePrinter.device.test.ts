import { printAsync } from 'expo-print';

import { devicePrinter } from '../devicePrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function rejectWithCode(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('the page goes to the system print dialog', async () => {
  await devicePrinter.printHtml('<h1>Packing</h1>');

  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<h1>Packing</h1>' }));
});

test('closing the dialog on iOS resolves', async () => {
  rejectWithCode('ERR_PRINT_INCOMPLETE');

  await expect(devicePrinter.printHtml('')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  rejectWithCode('ERR_PRINTING_JOB_FAILED');

  await expect(devicePrinter.printHtml('')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

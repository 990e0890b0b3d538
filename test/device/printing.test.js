import { printAsync } from 'expo-print';

import { printing } from '../../device/printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const rejectWith = (code) => printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));

test('closing the iOS print dialog is not a failure', async () => {
  rejectWith('ERR_PRINT_INCOMPLETE');

  await expect(printing.printHtml({ html: '<p>Receipt</p>' })).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  rejectWith('ERR_PRINTING_JOB_FAILED');

  await expect(printing.printHtml({ html: '<p>Receipt</p>' })).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '../../device/documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a file without a MIME type still gets one for its upload', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'a.csv', size: 9, uri: 'file:///a.csv' }] });

  const { formPart } = await documentPicker.pickSpreadsheet();

  expect(formPart).toEqual({ uri: 'file:///a.csv', name: 'a.csv', type: 'application/octet-stream' });
});

test('cancelling resolves to null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickSpreadsheet()).toBeNull();
});

import { getDocumentAsync } from 'expo-document-picker';
import { pickSpreadsheet } from '../pickSpreadsheet';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ size: 3, bytes: async () => new Uint8Array([97, 44, 98]) })),
}));

const asset = { name: 'season.csv', uri: 'file:///cache/season.csv' };

test('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickSpreadsheet()).toBeNull();
});

test('reads the bytes of the selected file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...asset, size: 3 }] });
  const file = await pickSpreadsheet();
  expect(await file.readBytes()).toEqual(new Uint8Array([97, 44, 98]));
});

test('measures the file when the provider gives no size', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  expect(await pickSpreadsheet()).toMatchObject({ name: 'season.csv', byteCount: 3 });
});

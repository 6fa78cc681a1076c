import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { pickFile } from './pick';
import { saveFile } from './save';

const mockWrite = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...path: string[]) =>
    Object.assign(new Blob(), { uri: path.join('/'), create: jest.fn(), write: mockWrite }),
  ),
}));

it('gives the chosen file as an upload, and null when the user backs out', async () => {
  const asset = { name: 'ocak.xlsx', size: 7, uri: 'file:///cache/1.xlsx', lastModified: 0 };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [asset] })
    .mockResolvedValueOnce({ canceled: true, assets: null });

  const picked = await pickFile(['text/csv']);
  expect(picked).toMatchObject({ name: 'ocak.xlsx', sizeBytes: 7 });
  expect(picked?.upload.getAll('file')).toHaveLength(1);
  expect(await pickFile(['text/csv'])).toBeNull();
});

it('shares the bytes under their name and plain media type', async () => {
  await saveFile(new Blob(['a;b'], { type: 'text/csv;charset=utf-8' }), 'ocak.csv');
  expect([...mockWrite.mock.calls[0][0]]).toEqual([97, 59, 98]);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/ocak.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'ocak.csv',
  });
});

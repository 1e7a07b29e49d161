import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { pickFiles } from '@/platform/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const closedHandle = {
  close: jest.fn(),
  readBytes() {
    throw new Error('Bad file descriptor');
  },
};

async function pickDigits() {
  const file = new File(Paths.document, 'digits.txt');
  file.write('0123456789');
  const assets = [{ name: file.name, uri: file.uri, size: 10, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  const [source] = await pickFiles();
  return async (offset, length) => Buffer.from(await source.read(offset, length)).toString();
}

afterEach(() => jest.restoreAllMocks());

test('a range is read again when its handle was closed under it', async () => {
  const read = await pickDigits();
  jest.spyOn(File.prototype, 'open').mockReturnValueOnce(closedHandle);
  expect(await read(2, 3)).toBe('234');
});

test('where no handle lasts, a whole file is still read and a range fails', async () => {
  const read = await pickDigits();
  jest.spyOn(File.prototype, 'open').mockReturnValue(closedHandle);
  expect(await read(0, 10)).toBe('0123456789');
  await expect(read(2, 3)).rejects.toThrow('Bad file descriptor');
});

import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { derivedId } from '@/domain/ids';
import { liveTracks } from '@/domain/tracks';
import { pickFiles } from '@/platform/files';
import { taggedMp3 } from '../support/audio/mp3';
import { aTrack, STAMP } from '../support/records';
import { renderApp } from './support';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** Puts a file on the device for the picker to give next, with no size, as Android may. */
function willPick(name: string, bytes: Uint8Array) {
  const file = new File(Paths.document, name);
  file.write(Uint8Array.from(bytes));
  const assets = [{ name, uri: file.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
}

async function shared() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  jest.mocked(shareAsync).mockClear();
  return { file: new File(uri), ...options };
}

test('a picked file is read by ranges where it lies, and is not copied', async () => {
  willPick('digits.bin', Buffer.from('0123456789'));

  const [source] = await pickFiles();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    multiple: true,
    copyToCacheDirectory: false,
  });
  expect(source.size).toBe(10);
  expect(Buffer.from(await source.read(2, 3)).toString()).toBe('234');
  expect(Buffer.from(await source.read(8, 100)).toString()).toBe('89');
});

test('a picker that refuses is explained, and Retry leads through the preview to the Library', async () => {
  const app = await renderApp({ path: '/library' });
  jest.mocked(getDocumentAsync).mockRejectedValueOnce(new Error('Permission denied'));
  willPick('amber.mp3', taggedMp3({ title: 'Amber Static', energy: 7, key: 'Am' }));

  await press('Import files');
  await press('Choose files');
  expect(await screen.findByText(/could not open your files/)).toBeOnTheScreen();
  await press('Retry');
  expect(within(await screen.findByTestId('import-row')).getByText('8A')).toBeOnTheScreen();
  await press('Import 1 track');
  await press('Go to Library');

  expect(screen).toHavePathname('/library');
  expect(liveTracks(await app.stored())).toMatchObject([{ title: 'Amber Static', energy: 7 }]);
});

test('an export goes to the share sheet, and its file stays until the next one', async () => {
  const track = aTrack('Émigré');
  const playlist = { ...STAMP, id: derivedId('crate'), name: 'Peak/#1', trackIds: [track.id] };
  await renderApp({
    records: { track: [track], playlist: [playlist] },
    path: `/library/playlist/${playlist.id}`,
  });

  await press('Export');
  await press(/CSV/);
  const csv = await shared();
  expect([csv.file.name, csv.mimeType]).toEqual(['Peak 1.csv', 'text/csv']);
  expect(await csv.file.text()).toContain('Émigré');

  await press('Export');
  await press(/JSON/);
  const json = await shared();
  expect(JSON.parse(await json.file.text())).toMatchObject({ kind: 'playlist' });
  expect(csv.file.exists).toBe(false);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { renderApp } from './support';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

// iOS would show a second set of tabs inside the modal's sheet.
const rootScreens = () => screen.getRouterState().routes[0].state.routes.map(({ name }) => name);

test('a track added from Mix opens in the Library, and the editor is gone', async () => {
  await renderApp({ path: '/mix' });
  await act(async () => router.push('/edit-track'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'White Label'));
  await press('Save');

  await waitFor(() => expect(screen.getPathname()).toMatch(/^\/library\/track\//));
  expect(rootScreens()).toEqual(['(tabs)']);
  await press('Back');
  expect(screen).toHavePathname('/library');
});

test('a playlist imported from Settings opens in the Library, and Import is gone', async () => {
  const file = new File(Paths.document, 'Crate.m3u8');
  file.write('#EXTM3U\n#EXTINF:200,Vela - Amber Static\n/music/amber.mp3\n');
  const assets = [{ name: file.name, uri: file.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  await renderApp({ path: '/settings' });
  await act(async () => router.push('/import'));
  await press('Choose files');
  await press(/^Import 1 /);
  await press(/^Open/);

  expect(screen.getPathname()).toMatch(/^\/library\/playlist\//);
  expect(rootScreens()).toEqual(['(tabs)']);
  await press('Back');
  expect(screen).toHavePathname('/library');
});

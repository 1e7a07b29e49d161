import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ferry, kiln, nightsOf, PLAYED_RECORDS } from '../support/playedLibrary';
import { renderApp } from './support';

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

it('offers an import while the library is empty', async () => {
  await renderApp({ path: '/insights' });
  await press('Import files');
  expect(screen).toHavePathname('/import');
});

it('leads from a month to its tracks, and on to a track', async () => {
  await renderApp({ path: '/insights', records: PLAYED_RECORDS });
  await press('December 2026: 2 h 00');
  expect(await screen.findByText('2 nights · 2 h 00 · 3 tracks')).toBeOnTheScreen();
  await press(/Ferry/);
  expect(screen).toHavePathname(`/insights/track/${ferry.id}`);
});

it('counts nights where no history has times', async () => {
  const nights = nightsOf(['2026-05-01T12:00', [kiln], { untimed: true }]);
  await renderApp({ path: '/insights', records: { track: [kiln], ...nights } });
  expect(await screen.findByText('Nights played')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'May 2026: 1 night' })).toBeEnabled();
});

it('counts nothing while it is out of view, and catches up on return', async () => {
  const totals = '4 tracks · 1 match · 3 nights';
  await renderApp({ path: '/insights', records: PLAYED_RECORDS });
  await screen.findByText(totals);
  act(() => router.navigate(`/library/track/${kiln.id}`));
  await press(/^Play/);
  await screen.findByTestId('now-playing');
  expect(screen.getByText(totals, { includeHiddenElements: true })).toBeOnTheScreen();

  act(() => router.navigate('/insights'));
  expect(await screen.findByText('4 tracks · 1 match · 4 nights')).toBeOnTheScreen();
});

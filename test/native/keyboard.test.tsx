import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Keyboard, Platform, StyleSheet } from 'react-native';
import { aTrack } from '../support/records';
import { PHONE, renderApp } from './support';

const KEYBOARD = { screenX: 0, screenY: PHONE.height - 336, width: PHONE.width, height: 336 };

async function keyboard(change: 'Show' | 'Hide') {
  await act(async () => {
    for (const phase of ['Will', 'Did']) {
      DeviceEventEmitter.emit(`keyboard${phase}${change}`, { endCoordinates: KEYBOARD });
    }
  });
}

function viewsAround(element) {
  const views = [];
  for (let view = element.parent; view; view = view.parent) {
    if (view.type === 'View') views.push(view);
  }
  return views;
}

const stylesAround = (element) =>
  viewsAround(element).map(({ props }) => StyleSheet.flatten(props.style) ?? {});

async function typeNewTrack() {
  await renderApp();
  await act(async () => router.push('/edit-track'));
  await keyboard('Show');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'White Label'));
}

afterEach(() => keyboard('Hide'));

test('the editor ends at the keyboard, though an iPhone shows it in a lowered sheet', async () => {
  await typeNewTrack();
  const height = PHONE.height - (Platform.OS === 'ios' ? 57 : 0);
  const nativeEvent = { layout: { x: 0, y: 0, width: PHONE.width, height } };
  for (const { props } of viewsAround(screen.getByLabelText('Title'))) {
    await act(async () => props.onLayout?.({ nativeEvent, persist: jest.fn() }));
  }

  await keyboard('Show');
  expect(stylesAround(screen.getByLabelText('Title'))).toContainEqual(
    expect.objectContaining({ paddingBottom: KEYBOARD.height }),
  );
});

test('a dialog puts away the keyboard of the field beneath it', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await typeNewTrack();
  expect(dismiss).not.toHaveBeenCalled();

  await act(async () => router.back());
  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a toast is at the top while the keyboard would hide it', async () => {
  await typeNewTrack();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /add another/ })));
  const place = () =>
    stylesAround(screen.getByRole('status')).find(({ position }) => position === 'absolute');
  expect(place()).toHaveProperty('top');

  await keyboard('Hide');
  expect(place()).toHaveProperty('bottom');
});

test('the first field takes the focus natively, and notes scroll with the form', async () => {
  await typeNewTrack();
  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
  expect(screen.getByLabelText('Notes')).toHaveProp('scrollEnabled', false);
});

test('a number pad has a key that closes it', async () => {
  await renderApp({ records: { track: [aTrack('Amber Static')] } });
  fireEvent.press(await screen.findByRole('button', { name: /^BPM/ }));
  const pads = screen.getAllByDisplayValue('').filter(({ props }) => props.inputMode === 'decimal');
  expect(pads.map(({ props }) => props.enterKeyHint)).toEqual(['done', 'done']);
});

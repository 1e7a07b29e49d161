import { nameTrack } from '@/formats/naming';
import { isFactorySample, nativePath } from '@/formats/paths';
import { keyFromPitch, readComment } from '@/formats/values';

it.each([
  [{ title: 'Petra - Kiln' }, 'Kiln', 'Petra'],
  [{ title: 'Petra\u00a0–\u00a0Kiln - Dub' }, 'Kiln - Dub', 'Petra'],
  [{ title: 'Kiln - Dub', artist: 'Petra' }, 'Kiln - Dub', 'Petra'],
  [{ title: 'Jay-Z' }, 'Jay-Z', undefined],
  [{ title: 'Like Dis - 6A' }, 'Like Dis - 6A', undefined],
  [{ title: 'Like Dis - 6A/7A' }, 'Like Dis - 6A/7A', undefined],
  [{ title: 'F#m - Like Dis' }, 'F#m - Like Dis', undefined],
  [{ title: 'Kiln - 124' }, 'Kiln - 124', undefined],
  [{ title: 'A/B Crew - Kiln' }, 'Kiln', 'A/B Crew'],
  [{ title: 'Kiln', mix: 'Dub' }, 'Kiln (Dub)', undefined],
  [{ title: 'Dubplate', mix: 'Dub' }, 'Dubplate (Dub)', undefined],
  [{ title: 'Kiln (DUB)', mix: '(Dub)' }, 'Kiln (DUB)', undefined],
  [{ fileName: '/Music/01 Petra - Kiln.mp3' }, 'Kiln', 'Petra'],
  [{ fileName: 'C:\\Music\\1-10 Kiln.aiff' }, 'Kiln', undefined],
  [{ fileName: '3. Mr. Kiln.m4a' }, 'Mr. Kiln', undefined],
  [{ fileName: '12 - Petra - Kiln.wav' }, 'Kiln', 'Petra'],
  [{ fileName: '99 Problems.mp3' }, '99 Problems', undefined],
  [{ fileName: '01.mp3' }, '01', undefined],
])('names %j', (parts, title, artist) => {
  expect(nameTrack(parts)).toEqual({ title, artist });
});

it.each([
  [
    'file://localhost/Users/dj/No.%201%20#2+3%20%26%20%E5%A4%9C.mp3',
    '/Users/dj/No. 1 #2+3 & 夜.mp3',
  ],
  ['file://localhost/C:/Music/A%20B.mp3', 'C:\\Music\\A B.mp3'],
  ['file:///Volumes/USB/100%.mp3', '/Volumes/USB/100%.mp3'],
  ['file://localhost//nas/music/a.mp3', '\\\\nas\\music\\a.mp3'],
  ['D:/Music/A%20B.mp3', 'D:\\Music\\A%20B.mp3'],
])('takes %s for the path %s', (location, path) => {
  expect(nativePath(location)).toBe(path);
});

it.each([
  ['C:\\Music\\PioneerDJ\\Sampler\\HORN.wav', true],
  ['/Music/rekordbox/Demo Tracks/Demo Track 1.mp3', true],
  ['/Documents/VirtualDJ/Sampler/Audio/Siren.wav', true],
  ['/Native Instruments/Traktor 2/Factory Sounds/Loop.mp3', true],
  ['/Music/Label/Sampler/Kiln.mp3', false],
])('knows whether %s is a factory sample', (path, expected) => {
  expect(isFactorySample(path)).toBe(expected);
});

it.each([
  ['8A - Energy 6 - long - slow', { camelotKey: '8A', energy: 6, notes: 'long - slow' }],
  ['- Energy 6', { energy: 6, notes: '' }],
  ['Cm - Energy 6', { camelotKey: '5A', energy: 6, notes: '' }],
  ['11A', { camelotKey: '11A', notes: '' }],
  ['A - side', { notes: 'A - side' }],
  [
    'A great opener, keeps the energy 2 hours',
    { notes: 'A great opener, keeps the energy 2 hours' },
  ],
])('takes apart the comment %j', (comment, parts) => {
  expect(readComment(comment)).toEqual(parts);
});

it('places each of the twelve notes on the wheel', () => {
  const keys = (minor: boolean) => Array.from({ length: 12 }, (_, at) => keyFromPitch(at, minor));
  expect(keys(false).join(' ')).toBe('8B 3B 10B 5B 12B 7B 2B 9B 4B 11B 6B 1B');
  expect(keys(true).join(' ')).toBe('5A 12A 7A 2A 9A 4A 11A 6A 1A 8A 3A 10A');
});

import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { derivedId } from '@/domain/ids';
import { readArchive } from '@/formats/archive/read';
import { writeArchive } from '@/formats/archive/write';
import { FileError } from '@/formats/fileError';
import { backupOf } from '@/services/export/archive';
import { aMatch, aTrack, libraryOf, STAMP } from '../../support/records';

const [a, b] = [aTrack('A', { bpm: 124 }), aTrack('B')];
const playlist = { id: derivedId('crate'), name: 'Crate', trackIds: [a.id, b.id], ...STAMP };
const library = libraryOf({ track: [a, b], transition: [aMatch(a, b)], playlist: [playlist] });
let archive, text;

beforeAll(async () => {
  archive = await backupOf(library, STAMP.updatedAt);
  text = await writeArchive(archive);
});

function changed(change) {
  const json = JSON.parse(text);
  change(json);
  return JSON.stringify(json);
}

test('a file reads back as written, however it is laid out', async () => {
  expect(await readArchive(text)).toEqual(archive);
  expect(await readArchive(JSON.stringify(archive, null, '\t').replaceAll('\n', '\r\n'))).toEqual(
    archive,
  );
});

test('a list that is empty may be left out', async () => {
  expect(await readArchive(changed((json) => delete json.sessions))).toEqual(archive);
});

test('a field that a later version synced here stays out of the file', async () => {
  const synced = libraryOf({ track: [{ ...a, colour: 'red' }] });
  expect((await backupOf(synced, STAMP.updatedAt)).tracks[0]).not.toHaveProperty('colour');
});

test.each([
  ['tracks[0].bpm', (json) => (json.tracks[0].bpm = 301)],
  ['tracks[1].title', (json) => delete json.tracks[1].title],
  ['tracks[1].camelotKey', (json) => (json.tracks[1].camelotKey = 'Am')],
  ['tracks[1].bmp', (json) => (json.tracks[1].bmp = 124)],
  ['tracks[1].ownerId', (json) => (json.tracks[1].ownerId = 'someone')],
  ['tracks[1].id', (json) => (json.tracks[1].id = a.id)],
  ['tracks', (json) => (json.tracks = {})],
  ['matches[0]', (json) => (json.matches[0].toTrackId = a.id)],
  ['playlists[0].trackIds[1]', (json) => (json.playlists[0].trackIds[1] = playlist.id)],
  ['exportedAt', (json) => (json.exportedAt = '2027-01-07T23:00:00+01:00')],
  ['version', (json) => (json.version = '1')],
])('a fault in %s is named', async (field, change) => {
  await expect(readArchive(changed(change))).rejects.toMatchObject({
    code: 'schema',
    place: { field },
  });
});

test.each([
  ['a missing comma', '"title":"B",', '"title":"B"', 9],
  ['a trailing comma', '}\n  ],\n  "removedTracks"', '},],\n  "removedTracks"', 9],
  ['a bare word', '"backup"', 'backup', 4],
])('%s is found by its line', async (_, good, bad, line) => {
  await expect(readArchive(text.replace(good, bad))).rejects.toMatchObject({
    code: 'brokenJson',
    place: { line },
  });
});

test.each([
  ['newerVersion', '{"format":"blendline","version":2,"anything":[]}'],
  ['unsupported', '{"name":"some-package","version":2}'],
  ['truncated', '{"format":"blendline","version":1,"tracks":[{"title":"Amb'],
  ['tooDeep', `{"a":${'['.repeat(200_000)}`],
])('refuses with %s', async (code, content) => {
  await expect(readArchive(content)).rejects.toMatchObject({ code });
});

test('any damage gives a file that reads or a refusal with a cause', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(text.length), fc.nat(20), fc.string(), async (at, cut, inserted) => {
      const outcome = await readArchive(text.slice(0, at) + inserted + text.slice(at + cut)).then(
        ({ format }) => format,
        (error) => (error instanceof FileError ? error.code : error),
      );
      expect([
        'blendline',
        'brokenJson',
        'truncated',
        'schema',
        'unsupported',
        'newerVersion',
      ]).toContain(outcome);
    }),
    { numRuns: 500 },
  );
});

test('the example in the manual is a valid file', async () => {
  const [, example] = readFileSync('docs/export-format.md', 'utf8').split(/```(?:json)?/);
  expect((await readArchive(example)).playlists).toMatchObject([{ name: 'Warm-up' }]);
});

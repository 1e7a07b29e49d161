import {
  traktorEntry,
  traktorFolder,
  traktorList,
  traktorNml,
  traktorPlace,
  virtualDjDatabase,
} from '../../support/exports';
import { rekordboxXml, xmlElement as xml } from '../../support/libraries';
import { collectionIn, local, trackIn, tracksIn } from '../../support/reading';

describe('rekordbox XML', () => {
  const tracks = [{ title: 'A' }, { title: 'B' }];

  it('reads a track', async () => {
    const kiln = {
      title: 'Kiln',
      artist: 'Petra & Jörn',
      mix: 'Dub',
      bpm: 123.98,
      key: 'F#m',
      genre: 'Techno',
      seconds: 391,
      comment: '8A - Energy 6 - long intro',
      path: 'C:/Music/Kiln #1+2.mp3',
    };
    expect(await trackIn(rekordboxXml({ tracks: [kiln] }))).toEqual({
      title: 'Kiln (Dub)',
      artist: 'Petra & Jörn',
      bpm: 124,
      camelotKey: '11A',
      energy: 6,
      genre: 'Techno',
      notes: 'long intro',
      durationSeconds: 391,
      location: 'C:\\Music\\Kiln #1+2.mp3',
    });
  });

  it('marks samples, and counts an entry with neither name nor path as skipped', async () => {
    const path = '/PioneerDJ/Sampler/HORN.wav';
    const file = rekordboxXml({ tracks: [{ path: '' }, { path }], playlists: { All: [0, 1, 7] } });
    expect(await collectionIn(file)).toMatchObject({
      tracks: [{ title: 'HORN', factorySample: true }],
      playlists: [{ tracks: [0] }],
      skipped: 1,
    });
  });

  it('names playlists with their folders, and tells namesakes apart', async () => {
    const lists = { 'Gigs/2024/Peak': [1, 0], 'Radio/Peak': [0], Peak: [1], Twin: [0], Empty: [] };
    const file = rekordboxXml({ tracks, playlists: lists }).replace('Twin', 'Peak');
    const { playlists } = await collectionIn(file);
    expect(playlists.map((list) => [list.name, ...list.tracks])).toEqual([
      ['Gigs / 2024 / Peak', 1, 0],
      ['Radio / Peak', 0],
      ['Peak', 1],
      ['Peak', 0],
    ]);
    expect(new Set(playlists.map((list) => list.sourceKey)).size).toBe(4);
  });

  it('follows playlists that name tracks by location', async () => {
    const file = rekordboxXml({ tracks, playlists: { Peak: [1] } })
      .replace('KeyType="0"', 'KeyType="1"')
      .replace('Key="2"', 'Key="file://localhost/Users/dj/Music/Track%202.mp3"');
    expect((await collectionIn(file)).playlists[0]?.tracks).toEqual([1]);
  });

  it('makes a dated history a night with no times, whatever folder it is in', async () => {
    const playlists = { 'Old/HISTORY 2024-01-10 (1)': [1, 0, 1], 'HISTORY 003': [0] };
    const read = await collectionIn(rekordboxXml({ tracks, playlists }));
    expect(read.histories).toEqual([
      {
        name: 'HISTORY 2024-01-10 (1)',
        sourceKey: 'rekordbox:HISTORY 2024-01-10 (1)',
        date: local('2024-01-10T12:00'),
        plays: [{ track: 1 }, { track: 0 }, { track: 1 }],
      },
    ]);
    expect(read.playlists).toMatchObject([{ name: 'HISTORY 003', maybeHistory: true }]);
  });
});

describe('Traktor NML', () => {
  const entries = [traktorEntry('A'), traktorEntry('B')];

  it('reads tracks, trusting the analysed key even where it is 0', async () => {
    const info = xml('INFO', { GENRE: 'Dub', KEY: 'g♯', MIX: 'VIP', PLAYTIME: 212 });
    const analysis = [xml('TEMPO', { BPM: 148.60582 }), xml('MUSICAL_KEY', { VALUE: 0 })];
    const file = traktorNml([
      traktorEntry('A', [info, ...analysis]),
      traktorEntry('B', [info, xml('TEMPO', { BPM: 0.4 })]),
    ]);
    expect(await tracksIn(file)).toMatchObject([
      { title: 'A (VIP)', bpm: 148.6, camelotKey: '8B', genre: 'Dub', durationSeconds: 212 },
      { title: 'B (VIP)', bpm: undefined, camelotKey: '1A', adjusted: ['bpm'] },
    ]);
  });

  it.each([
    ['Macintosh HD', '/Music/A.mp3'],
    ['USB', '/Volumes/USB/Music/A.mp3'],
    ['D:', 'D:\\Music\\A.mp3'],
  ])('finds the path on the volume %s', async (volume, path) => {
    expect((await trackIn(traktorNml([traktorEntry('A', [], volume)])))?.location).toBe(path);
  });

  it('reads playlists in folders, and marks the lists that Traktor keeps for itself', async () => {
    const file = traktorNml(entries, [
      traktorFolder('Styles', [
        traktorList('DnB / Jungle', [traktorPlace('B'), traktorPlace('A')]),
      ]),
      xml('NODE', { TYPE: 'SMARTLIST', NAME: 'Recent' }),
      traktorList('_LOOPS', [traktorPlace('A')]),
    ]);
    expect((await collectionIn(file)).playlists).toMatchObject([
      { name: 'Styles / DnB / Jungle', tracks: [1, 0], builtIn: undefined },
      { name: '_LOOPS', builtIn: true },
    ]);
  });

  it('keeps of a history what was played out, with its times', async () => {
    const february18 = 132_579_858;
    const plays = [
      traktorPlace('B', { PLAYEDPUBLIC: 1, STARTDATE: february18, STARTTIME: 86_280 }),
      traktorPlace('B', { PLAYEDPUBLIC: 0, STARTDATE: february18, STARTTIME: 86_300 }),
      traktorPlace('A', { PLAYEDPUBLIC: 1, STARTDATE: february18 + 1, STARTTIME: 185 }),
    ];
    const file = traktorNml(entries, [traktorList('HISTORY', plays, 'PROTOCOL')]);
    expect((await collectionIn(file)).histories).toMatchObject([
      {
        name: 'HISTORY 2023-02-18',
        plays: [
          { track: 1, playedAt: local('2023-02-18T23:58') },
          { track: 0, playedAt: local('2023-02-19T00:03:05') },
        ],
      },
    ]);
  });
});

it('reads a VirtualDJ database, whose BPM is seconds per beat', async () => {
  const file = virtualDjDatabase([
    xml('Song', { FilePath: 'D:\\Kiln.mp3' }, [
      xml('Tags', { Author: 'Petra', Title: 'Kiln', Remix: 'Dub', Bpm: 0.5, Key: 'C' }),
      xml('Infos', { SongLength: 256.5 }),
      xml('Scan', { Bpm: 0.410952, Key: 'Dm' }),
      xml('Comment', {}, ['7A - Energy 8']),
    ]),
    xml('Song', { FilePath: '/Music/05 Orla - Ferry.m4a' }, [xml('Tags', { Bpm: 0.5, Key: 'C' })]),
  ]);
  expect(await tracksIn(file)).toMatchObject([
    { title: 'Kiln (Dub)', bpm: 146, camelotKey: '7A', energy: 8, durationSeconds: 256.5 },
    { title: 'Ferry', artist: 'Orla', bpm: 120, camelotKey: '8B', energy: undefined },
  ]);
});

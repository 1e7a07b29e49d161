import { REKORDBOX_CUE } from '../../support/exports';
import { collectionIn, local, refusalOf, tracksIn } from '../../support/reading';

describe('M3U', () => {
  it('reads each kind of entry, and leaves open whether the list is a history', async () => {
    const lines = [
      '#EXTM3U',
      '#EXTINF:391,Petra, Jörn - Kiln',
      'C:\\Music\\Kiln.mp3',
      '#EXTINF',
      '/Music/5-01 Lily.m4a',
      '',
      '# a remark',
      '#EXTINF:-1 group="a, b",Ferry',
      'file:///Music/A%20B.mp3',
    ];
    const { tracks, playlists } = await collectionIn(lines.join('\r\n'), 'Radio 2021-01-09.m3u8');
    expect(tracks).toEqual([
      { title: 'Kiln', artist: 'Petra, Jörn', durationSeconds: 391, location: lines[2] },
      { title: 'Lily', location: '/Music/5-01 Lily.m4a' },
      { title: 'Ferry', location: '/Music/A B.mp3' },
    ]);
    expect(playlists).toMatchObject([
      {
        name: 'Radio 2021-01-09',
        tracks: [0, 1, 2],
        maybeHistory: true,
        date: local('2021-01-09T12:00'),
      },
    ]);
  });

  it('reads bare paths in a Windows code page', async () => {
    const file = Buffer.from('..\\Don\x92t Stop.mp3\r\nJ\xf6rn - Zug, Teil 2.flac', 'latin1');
    expect(await tracksIn(file)).toMatchObject([
      { title: 'Don’t Stop' },
      { title: 'Zug, Teil 2', artist: 'Jörn' },
    ]);
  });

  it('says that a list which ends before a path is cut short', async () => {
    expect(await refusalOf('#EXTM3U\n/a.mp3\n#EXTINF:12,Pet')).toEqual({ code: 'truncated' });
  });
});

describe('VirtualDJ M3U', () => {
  const kiln = '<artist>R&B <3</artist><title>Kiln (Dub)</title><remix>Dub</remix>';
  const played = '<lastplaytime>1596965430</lastplaytime>';

  it('dates a history by its Unix times', async () => {
    const read = await collectionIn(`#EXTVDJ:<time>11:30</time>${played}${kiln}\n/a.mp3\n`);
    expect(read.tracks).toEqual([{ title: 'Kiln (Dub)', artist: 'R&B <3', location: '/a.mp3' }]);
    expect(read.histories[0]?.plays).toEqual([{ track: 0, playedAt: '2020-08-09T09:30:30.000Z' }]);
  });

  it('takes a list with no times of day for a playlist', async () => {
    const { playlists, histories } = await collectionIn(`#EXTVDJ:${played}${kiln}\n/a.mp3\n`);
    expect(playlists).toEqual([{ name: 'Friday', sourceKey: 'virtualDj:Friday', tracks: [0] }]);
    expect(histories).toEqual([]);
  });

  it('turns an old history round, and has times only if its name has the date', async () => {
    const file = '#TIME:00:04\nC:\\Last.mp3\n#TIME:23:58\nC:\\First.mp3\n';
    expect((await collectionIn(file, '2006-12-31.m3u')).histories[0]?.plays).toEqual([
      { track: 1, playedAt: local('2006-12-31T23:58') },
      { track: 0, playedAt: local('2007-01-01T00:04') },
    ]);
    expect((await collectionIn(file)).histories[0]?.plays).toEqual([{ track: 1 }, { track: 0 }]);
  });
});

describe('cue sheets', () => {
  it('times a rekordbox recording in hours, minutes and seconds', async () => {
    const { tracks, histories } = await collectionIn(REKORDBOX_CUE);
    expect(tracks).toEqual([
      { title: 'Kiln', artist: 'Petra', location: 'C:\\Music\\Kiln.mp3' },
      { title: 'Ferry (12" Mix)' },
    ]);
    expect(histories[0]?.name).toBe('Rooftop');
    expect(histories[0]?.plays[1]?.playedAt).toBe(local('2025-06-15T00:05:10'));
  });

  it('times any other in minutes, seconds and frames', async () => {
    const file = REKORDBOX_CUE.replace('rekordbox-dj', 'Mixxx').replace('01:45:10', '105:10:15');
    const [night] = (await collectionIn(file)).histories;
    expect(night?.plays[1]?.playedAt).toBe(local('2025-06-15T00:05:10.200'));
  });

  it('invents no times where the sheet has no start', async () => {
    const [night] = (await collectionIn(REKORDBOX_CUE.replace(' 10:20 PM', ''))).histories;
    expect(night?.plays).toEqual([{ track: 0 }, { track: 1 }]);
    const undated = await collectionIn(REKORDBOX_CUE.replace(/.*\n/, ''));
    expect(undated.playlists).toMatchObject([{ name: 'Rooftop', maybeHistory: true }]);
  });

  it('says that a sheet which ends inside a track is cut short', async () => {
    expect(await refusalOf(REKORDBOX_CUE.slice(0, -25))).toEqual({ code: 'truncated' });
  });
});

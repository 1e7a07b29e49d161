import { sessionEntries } from '@/domain/sessions';
import { deleteRecords } from '@/services/deleting';
import { writesNothing } from '@/services/import/plan';
import { fileOf } from '../../support/files';
import { collectionFile, importFiles, listed, live, preview } from '../../support/importing';
import { testNotebook } from '../../support/notebook';

const crate = (...places) => [collectionFile(['A', 'B', 'C'], { 'House/Crate': places })];
const editCrate = (notebook, change) =>
  notebook.write((edit) => {
    const [playlist] = live(notebook, 'playlist');
    edit.update('playlist', playlist.id, change(playlist));
  });

describe('playlists', () => {
  test('next month’s export brings one up to date, under the name that it has here', async () => {
    const notebook = await testNotebook();
    await importFiles(notebook, crate(0, 1));
    await editCrate(notebook, () => ({ name: 'Mine' }));

    await importFiles(notebook, crate(2, 0));

    expect(listed(notebook, 'playlist')).toEqual(['Mine: C A']);
  });

  test('one that was edited here is replaced only when ticked', async () => {
    const notebook = await testNotebook();
    await importFiles(notebook, crate(0, 1));
    await editCrate(notebook, ({ trackIds }) => ({ trackIds: trackIds.slice(1) }));

    expect((await preview(notebook, crate(2))).lists).toMatchObject([
      { status: 'edited', ticked: false },
    ]);
    await importFiles(notebook, crate(2));
    expect(listed(notebook, 'playlist')).toEqual(['House / Crate: B']);

    await importFiles(notebook, crate(2), ({ lists }) => ({ ticks: new Map([[lists[0], true]]) }));
    expect(listed(notebook, 'playlist')).toEqual(['House / Crate: C']);
  });

  test('a deleted one is never revived: a new one is made', async () => {
    const notebook = await testNotebook();
    const [first] = (await importFiles(notebook, crate(0))).lists;
    await deleteRecords(notebook, 'playlist', [first.id]);

    const [second] = (await importFiles(notebook, crate(0))).lists;

    expect(second.id).not.toBe(first.id);
    expect(notebook.getState().library.tables.playlist.records.get(first.id)).toHaveProperty(
      'deletedAt',
    );
  });

  test('the same file picked twice gives each list once', async () => {
    const notebook = await testNotebook();
    await importFiles(notebook, [...crate(0, 1), ...crate(0, 1)]);

    expect(listed(notebook, 'playlist')).toEqual(['House / Crate: A B']);
  });
});

describe('nights', () => {
  const FRIDAY = Date.parse('2026-03-06T23:50:00Z') / 1000;
  const HOUR = 3600;

  function history(start, plays, name = 'tracklist') {
    const rows = Object.entries(plays).map(
      ([title, seconds]) =>
        `#EXTVDJ:<time>00:00</time><lastplaytime>${start + seconds}</lastplaytime>` +
        `<artist>Night Ferry</artist><title>${title}</title>\n/Music/${title}.mp3\n`,
    );
    return [fileOf(`${name}.m3u`, rows.join(''))];
  }
  const entries = (notebook) =>
    sessionEntries(notebook.getState().library, live(notebook, 'session')[0].id);

  test('a history becomes an ended session, in order even where two plays share a time', async () => {
    const notebook = await testNotebook();
    await importFiles(notebook, history(FRIDAY, { A: 0, B: 900, C: 900 }));

    expect(listed(notebook, 'session')).toEqual(['tracklist: A B C']);
    expect(live(notebook, 'session')).toMatchObject([
      {
        status: 'ended',
        startedAt: '2026-03-06T23:50:00.000Z',
        endedAt: '2026-03-07T00:05:00.001Z',
      },
    ]);
    expect(live(notebook, 'session')[0]).not.toHaveProperty('untimed');
  });

  test('one without times keeps its order and its repeats, and is marked untimed', async () => {
    const notebook = await testNotebook();
    await importFiles(notebook, [collectionFile(['A', 'B'], { 'HISTORY 2024-01-10': [1, 1, 0] })]);

    expect(listed(notebook, 'session')).toEqual(['HISTORY 2024-01-10: B B A']);
    expect(live(notebook, 'session')).toMatchObject([{ untimed: true }]);
  });

  test.each([
    ['under another file name', history(FRIDAY, { A: 0, B: 300 }, 'copy')],
    ['read in another time zone', history(FRIDAY + 9 * HOUR, { A: 0, B: 300 })],
    ['as another program lists it', [collectionFile(['A', 'B'], { 'HISTORY 2026-03-06': [0, 1] })]],
  ])('the same night %s is known', async (_, again) => {
    const notebook = await testNotebook();
    await importFiles(notebook, history(FRIDAY - 8 * HOUR, { A: 0, B: 300 }));

    expect((await preview(notebook, again)).lists).toMatchObject([{ status: 'known' }]);
  });

  test('the next night is new, though its file has the same name and opening track', async () => {
    const notebook = await testNotebook();
    await importFiles(notebook, history(FRIDAY, { A: 0, B: 300 }));
    await importFiles(notebook, history(FRIDAY + 24 * HOUR, { A: 0, C: 300 }));

    expect(listed(notebook, 'session')).toEqual(['tracklist: A B', 'tracklist: A C']);
  });

  test('a history that has grown adds its later plays, and none that was removed here', async () => {
    const notebook = await testNotebook();
    await importFiles(notebook, history(FRIDAY, { A: 0, B: 300 }));
    await deleteRecords(notebook, 'sessionEntry', [entries(notebook)[1].id]);

    await importFiles(notebook, history(FRIDAY, { A: 0, B: 300, C: 600 }));

    expect(listed(notebook, 'session')).toEqual(['tracklist: A C']);
    expect(live(notebook, 'session')[0].endedAt).toBe('2026-03-07T00:00:00.000Z');
  });

  test('a track left out keeps its place by name, and comes alive when it is imported', async () => {
    const notebook = await testNotebook();
    const night = history(FRIDAY, { A: 0, B: 300, C: 600 });

    await importFiles(notebook, night, ({ tracks }) => ({ ticks: new Map([[tracks[1], false]]) }));
    expect(listed(notebook, 'session')).toEqual(['tracklist: A (B) C']);

    await importFiles(notebook, [collectionFile(['B'])]);
    expect(listed(notebook, 'session')).toEqual(['tracklist: A B C']);
  });

  test('a list that could be either is what the user says, and is known as that next time', async () => {
    const notebook = await testNotebook();
    const file = fileOf('Friday.csv', 'Title,Artist\nA,Night Ferry\nB,Night Ferry\n');

    await importFiles(notebook, [file], ({ lists }) => ({
      asHistory: new Map([[lists[0], true]]),
    }));

    expect([listed(notebook, 'playlist'), listed(notebook, 'session')]).toEqual([
      [],
      ['Friday: A B'],
    ]);
    expect(writesNothing(await preview(notebook, [file]))).toBe(true);
  });
});

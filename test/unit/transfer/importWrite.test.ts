import { backupFile } from '@/services/export/files';
import { readFiles } from '@/services/import/pickedFiles';
import { storeImport } from '@/services/import/store';
import { saveMatches } from '@/services/matches';
import { taggedMp3 } from '../../support/audio/mp3';
import { fileOf } from '../../support/files';
import {
  collectionFile,
  importFiles,
  listed,
  live,
  preview,
  reopened,
} from '../../support/importing';
import { addTracks, setPlan, testNotebook } from '../../support/notebook';
import { connect } from '../../support/sqlite';

const titles = (count) => Array.from({ length: count }, (_, at) => `T${at}`);

describe('free limits', () => {
  async function manyMatches() {
    const source = await testNotebook({ plan: 'pro' });
    const tracks = await addTracks(source, Array(15).fill({}));
    const pairs = tracks.flatMap((from) =>
      tracks.filter((to) => to !== from).map((to) => ({ fromTrackId: from.id, toTrackId: to.id })),
    );
    await saveMatches(source, pairs);
    return reopened(await backupFile(source.getState().library, source.now()));
  }

  test.each([
    ['track', async () => collectionFile(titles(101))],
    ['playlist', async () => collectionFile(['A'], { One: [0], Two: [0], Three: [0], Four: [0] })],
    ['transition', manyMatches],
  ])('an import past the %s limit stores nothing', async (entity, file) => {
    const notebook = await testNotebook();

    await expect(importFiles(notebook, [await file()])).rejects.toMatchObject({ entity });
    expect(notebook.getState().queue.pending).toBe(0);
  });

  test('one crate can be taken from a collection that is too large, and the rest with Pro', async () => {
    const notebook = await testNotebook();
    const file = collectionFile(titles(150), { Warm: [3, 4], Peak: [5] });

    await importFiles(notebook, [file], ({ lists }) => ({
      everything: false,
      ticks: new Map([[lists[0], true]]),
    }));
    expect([listed(notebook, 'playlist'), live(notebook, 'track').length]).toEqual([
      ['Warm: T3 T4'],
      2,
    ]);

    await setPlan(notebook, 'pro');
    await importFiles(notebook, [file]);
    expect([live(notebook, 'playlist').length, live(notebook, 'track').length]).toEqual([2, 150]);
  });

  test('a backup can be taken without its matches', async () => {
    const result = await importFiles(await testNotebook(), [await manyMatches()], () => ({
      takeMatches: false,
    }));
    expect(result).toMatchObject({ newTracks: 15, matches: 0 });
  });

  test('a library left over the limit still takes details for its tracks', async () => {
    const notebook = await testNotebook({ plan: 'pro' });
    await addTracks(notebook, Array(120).fill({}));
    await setPlan(notebook, 'free');

    const result = await importFiles(notebook, [collectionFile([{ title: 'Track 1', bpm: 124 }])]);

    expect(result).toMatchObject({ newTracks: 0, updatedTracks: 1 });
  });

  test('tracks that arrive after the preview count too', async () => {
    const notebook = await testNotebook();
    const plan = await preview(notebook, [collectionFile(titles(100))]);
    await addTracks(notebook, [{}]);

    await expect(storeImport(notebook, plan)).rejects.toMatchObject({ entity: 'track' });
  });
});

describe('the one transaction', () => {
  test('a plan carried out twice adds everything once', async () => {
    const notebook = await testNotebook();
    const plan = await preview(notebook, [collectionFile(['A'], { Crate: [0] })]);

    await Promise.all([storeImport(notebook, plan), storeImport(notebook, plan)]);

    expect([listed(notebook, 'playlist'), live(notebook, 'track').length]).toEqual([
      ['Crate: A'],
      1,
    ]);
  });

  test('cancelling when part is already written leaves nothing', async () => {
    const connection = connect();
    const notebook = await testNotebook({ plan: 'pro', connection });
    const plan = await preview(notebook, [
      fileOf('Long.csv', `Title,Artist\n${titles(5200).join(',X\n')},X`),
    ]);
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.5 && controller.abort();

    await expect(
      storeImport(notebook, plan, { signal: controller.signal, onProgress }),
    ).rejects.toThrow();

    expect(live(notebook, 'track')).toEqual([]);
    expect(await connection.getAllAsync('SELECT id FROM records', [])).toEqual([]);
  });
});

describe('reading picked files', () => {
  const song = fileOf('song.mp3', taggedMp3({ title: 'Song' }));
  const refuse = () => Promise.reject(new Error('Not allowed'));

  test('a file that fails stops no other, and an oversized one is never read whole', async () => {
    const lengths = [];
    const huge = {
      name: 'huge.json',
      size: 3e9,
      read: async (_, length) => (lengths.push(length), Buffer.alloc(Math.min(length, 1e5), '{')),
    };
    const sources = [
      { ...song, read: refuse },
      fileOf('cover.jpg', Buffer.alloc(500, 1)),
      huge,
      song,
    ];

    const files = await readFiles(sources.map((source) => ({ source })));

    expect(files.map((file) => file.error?.code ?? file.state)).toEqual([
      'denied',
      'unsupported',
      'tooLarge',
      'read',
    ]);
    expect(Math.max(...lengths)).toBeLessThan(1e6);
  });

  test('cancelling stops before the next file', async () => {
    const controller = new AbortController();
    const first = { ...song, read: (...range) => (controller.abort(), song.read(...range)) };
    const second = { ...song, read: jest.fn() };

    await expect(readFiles([{ source: first }, { source: second }], controller)).rejects.toThrow();
    expect(second.read).not.toHaveBeenCalled();
  });
});

import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES } from '@/domain/api';
import { supersedes, type Change } from '@/domain/changes';
import { aMatch, aTrack } from '../../support/records';
import { signIn } from '../../support/serverClient';
import { erased, later, manySaved, saved, titlesOf } from '../support/changes';
import { BOTH_SERVERS, sharedServer } from '../support/servers';

describe.each(BOTH_SERVERS)('pushing to the %s server', (_name, start) => {
  const server = sharedServer(() => start());
  let dj: Awaited<ReturnType<typeof signIn>>;
  beforeEach(async () => {
    dj = await signIn(server);
  });
  const held = async () => (await dj.pullAll()).changes;

  it('keeps stamps as they were sent, however wrong the clock', async () => {
    const changes = [
      saved('Future', { updatedAt: '2099-01-01T00:00:00.000Z' }),
      saved('Past', { updatedAt: '1970-01-01T00:00:00.000Z' }),
    ];
    expect(await dj.push(changes)).toEqual([
      { id: '0', status: 200 },
      { id: '1', status: 200 },
    ]);
    expect(await held()).toEqual(changes);
  });

  it('answers a superseded change with the winner, and a repeated one plainly', async () => {
    const winner = saved('Glue', { ...later(5), bpm: 130 });
    await dj.push([winner]);
    const { cursor } = await dj.pull();
    expect(await dj.push([saved('Glue')])).toEqual([{ id: '0', status: 200, winner }]);
    expect(await dj.push([winner])).toEqual([{ id: '0', status: 200 }]);
    expect(await dj.pull(cursor)).toMatchObject({ changes: [], cursor });
  });

  it('takes one record twice in a batch', async () => {
    const winner = saved('Glue', later(2));
    const results = await dj.push([saved('Glue', later(1)), winner, saved('Glue'), winner]);
    expect(results.map((result) => result.winner)).toEqual([winner, undefined, winner, undefined]);
    expect(await held()).toEqual([winner]);
  });

  it('merges by the same rule as a device, in any order and batching', async () => {
    // Device ids that a language's collation would order differently from their bytes.
    const version = fc.tuple(
      fc.nat(2),
      fc.constantFrom('a', 'B', '_', '-z', 'a-', '0'),
      fc.boolean(),
    );
    const batches = fc.array(fc.array(version, { minLength: 1, maxLength: 2 }), {
      minLength: 2,
      maxLength: 5,
    });
    let cursor = '';
    await fc.assert(
      fc.asyncProperty(batches, async (versions) => {
        const title = randomUUID();
        let best: Change | undefined;
        for (const batch of versions) {
          const changes = batch.map(([ms, deviceId, gone]) =>
            (gone ? erased : saved)(title, { ...later(ms), deviceId }),
          );
          for (const change of changes) if (supersedes(change, best)) best = change;
          expect((await dj.push(changes)).map(({ winner }) => winner)).toEqual(
            changes.map((change) => (best && supersedes(best, change) ? best : undefined)),
          );
        }
        const page = await dj.pull(cursor);
        cursor = page.cursor;
        expect(page.changes).toEqual([best]);
      }),
      { numRuns: 60 },
    );
  });

  it('takes a child before its parent, and one id under two entities', async () => {
    const match = aMatch(aTrack('From'), aTrack('To'));
    const changes = [
      { entity: 'transition', op: 'upsert', payload: match },
      saved('Glue', { id: match.id }),
    ];
    await dj.push(changes);
    expect(await held()).toEqual(changes);
  });

  it('does not apply the free limits', async () => {
    await dj.push(manySaved(80, 'Laptop'));
    await dj.push(manySaved(80, 'Phone'));
    expect(await held()).toHaveLength(160);
  });

  it('keeps unknown fields as they are, and cleans known text', async () => {
    const odd = 'nul\0 half\ud83d "quote"\n \\u0000 {a,b} \'; DROP TABLE records; -- 🎧';
    const unknown = { cues: [{ at: 1.5, label: odd, colour: null }], [odd]: 'NULL' };
    await dj.push([saved('Glue', { ...unknown, artist: 'Bi\0ce\udc00p', notes: 'Ma\u0308nner' })]);
    expect(await held()).toEqual([
      saved('Glue', { ...unknown, artist: 'Bicep', notes: 'M\u00e4nner' }),
    ]);
  });

  it.each([
    ['title', saved('Bad', { title: '\0' })],
    ['bpm', saved('Bad', { bpm: 900 })],
    ['id', saved('Bad', { id: "1' OR '1'='1" })],
    ['deviceId', saved('Bad', { deviceId: 'nul\0' })],
    ['updatedAt', saved('Bad', { updatedAt: 'yesterday' })],
    ['entity', { ...saved('Bad'), entity: 'constructor' }],
    ['op', { ...saved('Bad'), op: 'drop' }],
    ['object', { ...saved('Bad'), payload: null }],
  ])('fails a change with a bad %s alone, and says why', async (cause, bad) => {
    const results = await dj.push([saved('Before'), bad, saved('After')]);
    expect(results.map(({ status }) => status)).toEqual([200, 422, 200]);
    expect(results[1].error).toEqual({
      code: 'invalid_change',
      message: expect.stringContaining(cause),
    });
    expect(titlesOf(await held())).toEqual(['Before', 'After']);
  });

  it('fails a deeply nested change alone', async () => {
    const changes = [
      { id: 'deep', ...saved('Deep', { extra: 'HERE' }) },
      { id: 'flat', ...saved('Flat') },
    ];
    const body = JSON.stringify({ changes }).replace('"HERE"', '['.repeat(1e5) + ']'.repeat(1e5));
    const { results } = (await dj.send('POST /sync/push', body)).body;
    expect(results).toMatchObject([
      { id: 'deep', status: 422 },
      { id: 'flat', status: 200 },
    ]);
  });

  it('takes an empty batch and a full one, and refuses more', async () => {
    const changes = manySaved(MAX_PUSH_CHANGES + 1).map((change, n) => ({ id: `${n}`, ...change }));
    const heavy = [{ id: '0', ...saved('Heavy', { extra: 'é'.repeat(MAX_PUSH_BYTES / 2) }) }];
    for (const batch of [changes, heavy]) {
      const reply = await dj.send('POST /sync/push', { changes: batch });
      expect(reply).toMatchObject({ status: 413, code: 'too_large' });
    }
    expect(await dj.push([])).toEqual([]);
    await dj.push(changes.slice(1));
    expect(await held()).toHaveLength(MAX_PUSH_CHANGES);
  });

  it.each(['{"changes": [', '[]', '{"changes": {}}', '{"changes": [null]}', '{"changes": [{}]}'])(
    'refuses the body %s',
    async (body) => {
      expect(await dj.send('POST /sync/push', body)).toMatchObject({
        status: 400,
        code: 'invalid_request',
      });
    },
  );

  it("lets no account read or change another's records", async () => {
    const mine = [saved('Glue', { ownerId: dj.user.id }), saved('Opal')];
    await dj.push(mine);
    const stranger = await signIn(server);
    const start = (await stranger.pull()).cursor;
    for (const cursor of ['', start, (await dj.pull()).cursor]) {
      expect((await stranger.pull(cursor)).changes).toEqual([]);
    }

    const theirs = [
      saved('Glue', { ...later(9), ownerId: dj.user.id, bpm: 99 }),
      erased('Opal', later(-9)),
    ];
    expect((await stranger.push(theirs)).map(({ winner }) => winner)).toEqual([
      undefined,
      undefined,
    ]);
    expect(await held()).toEqual(mine);
    expect((await stranger.pull()).changes).toEqual(theirs);
  });
});

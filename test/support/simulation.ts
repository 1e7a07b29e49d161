import fc from 'fast-check';
import { supersedes, tombstoneOf, type Change } from '@/domain/changes';
import { derivedId } from '@/domain/ids';
import { liveRecords } from '@/domain/library';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { versionsOf } from '@/services/account/moving';
import { isRefusal, NoAnswerError } from '@/services/api';
import { deleteRecords, restoreRecord } from '@/services/deleting';
import { saveMatch, saveMatches } from '@/services/matches';
import { LimitError } from '@/services/notebook';
import { deleteForever, purgeExpired } from '@/services/purge';
import { endSession, playTrack } from '@/services/sessions';
import { listReplaced, reinstate } from '@/services/sync/review';
import {
  editTrack,
  losingReplies,
  offline,
  online,
  only,
  portal,
  stock,
  testDevice,
  type Network,
  type TestDevice,
} from './device';
import type { MemoryServer } from './memoryServer';
import type { manualClock } from './notebook';
import { anAddress } from './serverClient';

type Clock = ReturnType<typeof manualClock>;
type Server = Pick<MemoryServer, 'url' | 'fetch' | 'codeFor' | 'purge' | 'backup'>;

const choose = <T>(items: T[], pick: number): T | undefined => items[pick % items.length];
const keyOf = ({ entity, payload }: Change) => `${entity} ${payload.id}`;
const trackIds = (device: TestDevice) => liveRecords(device.library, 'track').map(({ id }) => id);

function someRecord(device: TestDevice, pick: number, deleted: boolean) {
  const fitting = versionsOf(device.library).filter(
    (version) => version.op === 'upsert' && deleted === 'deletedAt' in version.payload,
  );
  const version = choose(fitting, pick);
  return version && { entity: version.entity, id: version.payload.id };
}

function somePair(device: TestDevice, pick: number) {
  const ids = trackIds(device).sort();
  const [fromTrackId, toTrackId] = [choose(ids, pick % 2), choose(ids, (pick % 2) + 1)];
  return ids.length > 1 && { fromTrackId, toTrackId, priority: 1 + (pick % 5) };
}

/** What a DJ does, through the app's own services. `pick` chooses the record. */
const DEEDS: Record<string, (device: TestDevice, pick: number) => unknown> = {
  add: (device, pick) => stock(device, 1 + (pick % 4)),
  edit(device, pick) {
    const id = choose(trackIds(device).sort().slice(0, 2), pick);
    return id && editTrack(device, id, { notes: `Note ${pick}` });
  },
  match(device, pick) {
    const pair = somePair(device, pick);
    return pair && saveMatch(device.notebook, pair);
  },
  bulkMatch(device, pick) {
    const pair = somePair(device, pick);
    return pair && saveMatches(device.notebook, [pair]);
  },
  playlist: (device, pick) =>
    device.notebook.write((edit) => {
      const fields = { name: `Crate ${pick}`, trackIds: trackIds(device) };
      edit.create('playlist', fields, choose(liveRecords(edit.library, 'playlist'), pick)?.id);
    }),
  play(device, pick) {
    const id = choose(trackIds(device), pick);
    return id && playTrack(device.notebook, id);
  },
  endSession: (device) => endSession(device.notebook),
  delete(device, pick) {
    const record = someRecord(device, pick, false);
    return record && deleteRecords(device.notebook, record.entity, [record.id]);
  },
  restore(device, pick) {
    const record = someRecord(device, pick, true);
    return record && restoreRecord(device.notebook, record.entity, record.id);
  },
  deleteForever(device, pick) {
    const record = someRecord(device, pick, true);
    return record && deleteForever(device.notebook, [record]);
  },
  purge: (device) => purgeExpired(device.notebook),
  async useReplaced({ notebook }) {
    const [replaced] = await listReplaced(notebook, 1);
    return replaced && reinstate(notebook, replaced);
  },
};

/** Delivers each push twice, and answers it with the reply to the push before. */
function repeating(): Network {
  let previous: string | undefined;
  return only('/sync/push', async (_request, send) => {
    await (await send()).text();
    const response = await send();
    const text = await response.text();
    const reply = new Response(previous ?? text, { status: response.status });
    previous = text;
    return reply;
  });
}

const EVENTS = ['sync', 'badSync', 'days', 'wrongClock', 'serverPurge', 'backup', 'serverRestore'];

export const stories = fc.array(
  fc.record({
    what: fc.constantFrom(
      ...Object.keys(DEEDS),
      ...EVENTS,
      'edit',
      'edit',
      'play',
      'delete',
      'badSync',
      ...Array(5).fill('sync'),
    ),
    who: fc.nat(2),
    pick: fc.noBias(fc.nat(999)),
    crashAfter: fc.option(fc.noBias(fc.nat(40)), { freq: 2, nil: Infinity }),
  }),
  { maxLength: 120, size: 'max' },
);

type Story = typeof stories extends fc.Arbitrary<infer Steps> ? Steps : never;

/** Copies purge on different days, and an account that was restored away gets a new id. */
function comparable(versions: Iterable<Change>) {
  return Object.fromEntries(
    Array.from(versions, (version) => {
      const purged =
        version.op === 'upsert' && version.payload.deletedAt ? tombstoneOf(version) : version;
      return [keyOf(version), { ...purged.payload, op: purged.op, ownerId: undefined }];
    }),
  );
}

/**
 * Lives out a story on three devices, which start signed out. Afterwards each of them, and a new
 * one, must hold the greatest version of every record that any of them ever stored.
 */
export async function simulate(story: Story, server: Server, clock: Clock) {
  const email = anAddress();
  const skews = [0, 3 * HOUR_MS, -7 * HOUR_MS, 0];
  let ids = 0;
  const devices: TestDevice[] = [];
  for (const who of skews.keys()) {
    const newId = () => derivedId(`simulated:${ids++}`);
    devices.push(await testDevice(server, { clock: () => clock() + skews[who], newId }));
  }
  const faults = devices.map(() => [
    offline,
    portal(),
    losingReplies,
    only('/sync/push', losingReplies),
    repeating(),
  ]);
  const everStored = new Set<string>();
  const greatest = new Map<string, Change>();
  let restore: (() => Promise<void>) | undefined;

  function witness(device: TestDevice) {
    for (const version of versionsOf(device.library)) {
      const key = keyOf(version);
      everStored.add(key);
      // Signing in gives anonymous records other stamps, so those count from then on.
      if (device.account && supersedes(version, greatest.get(key))) greatest.set(key, version);
    }
  }

  async function sync(device: TestDevice) {
    if (!device.account) await device.signIn(email);
    await device.accounts.settleOldCopy('upload');
    witness(device);
    await device.sync().catch(async (error) => {
      if (!isRefusal(error, 401)) throw error;
      await device.signIn(email);
      await sync(device);
    });
  }

  const events = {
    sync,
    badSync(device, pick, who) {
      device.network = choose(faults[who], pick);
      return sync(device);
    },
    days: (_device, pick) => clock.advance((pick % 40) * DAY_MS),
    wrongClock: (_device, pick, who) => (skews[who] = ((pick % 49) - 24) * HOUR_MS),
    serverPurge: server.purge,
    backup: async () => (restore = await server.backup()),
    serverRestore: () => restore?.(),
  };

  try {
    for (const { what, who, pick, crashAfter } of story) {
      const device = devices[who];
      clock.advance(pick % 3 === 0 ? 0 : pick * 100);
      device.crashAfter(crashAfter);
      try {
        await (events[what] ?? DEEDS[what])(device, pick, who);
      } catch (error) {
        const foreseen =
          error instanceof LimitError || (what === 'badSync' && error instanceof NoAnswerError);
        if (!foreseen && !device.crashed) throw error;
      }
      if (device.crashed) await device.restart();
      device.crashAfter(Infinity);
      device.network = online;
      witness(device);
    }

    for (const device of [...devices.slice(0, 3), ...devices]) await sync(device);
    expect(new Set(greatest.keys())).toEqual(everStored);
    const expected = comparable(greatest.values());
    for (const device of devices) {
      await device.restart();
      expect(comparable(versionsOf(device.library))).toEqual(expected);
      expect(device.queue.pending).toBe(0);
    }
  } finally {
    for (const device of devices) await device.destroy();
  }
}

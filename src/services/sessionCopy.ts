import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { idSchema, timestampSchema, trackSchema } from '@/domain/records';
import { openSession } from '@/domain/sessions';
import { trackRef } from '@/domain/tracks';
import type { Notebook } from './notebook';

const { artist, bpm, camelotKey, energy } = trackSchema.shape;

const copySchema = z.object({
  sessionId: idSchema,
  startedAt: timestampSchema,
  plays: z.int(),
  playing: z.object({ title: z.string(), artist, bpm, camelotKey, energy }).optional(),
});

/** Enough of the open session to draw Mix before the library has loaded. SQLite is the truth. */
export type SessionCopy = z.infer<typeof copySchema>;

const keyOf = (ownerId = 'anonymous'): string => `blendline:session:${ownerId}`;

function copyOf(notebook: Notebook): SessionCopy | undefined {
  const { library } = notebook.getState();
  const open = openSession(library, notebook.deviceId, notebook.now());
  if (!open) return undefined;
  const last = open.entries.at(-1);
  return copySchema.parse({
    sessionId: open.session.id,
    startedAt: open.session.startedAt,
    plays: open.entries.length,
    playing: last && trackRef(library, last.trackId).track,
  });
}

/** Writes the copy now and after every change to it, until the returned function is called. */
export function keepSessionCopy(notebook: Notebook): () => void {
  const key = keyOf(notebook.ownerId);
  let written: string | undefined;

  function refresh(): void {
    const copy = copyOf(notebook);
    const text = copy ? JSON.stringify(copy) : '';
    if (text === written) return;
    written = text;
    const saving = copy ? AsyncStorage.setItem(key, text) : AsyncStorage.removeItem(key);
    // The play itself is safe in SQLite, so a failure only means trying again at the next change.
    saving.catch(() => (written = undefined));
  }

  refresh();
  return notebook.subscribe(refresh);
}

export async function readSessionCopy(ownerId?: string): Promise<SessionCopy | undefined> {
  const text = await AsyncStorage.getItem(keyOf(ownerId));
  return text === null ? undefined : copySchema.safeParse(JSON.parse(text)).data;
}

export function forgetNowPlaying(ownerId?: string): Promise<void> {
  return AsyncStorage.removeItem(keyOf(ownerId));
}

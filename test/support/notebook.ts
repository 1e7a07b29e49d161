import { randomUUID } from 'node:crypto';
import type { Plan } from '@/domain/entitlement';
import {
  ENTITLEMENT,
  openNotebook,
  type Fields,
  type Notebook,
  type NotebookOptions,
} from '@/services/notebook';
import { connect } from './sqlite';

export function manualClock(start = '2027-01-07T22:00:00.000Z') {
  let time = Date.parse(start);
  return Object.assign(() => time, { advance: (ms: number) => void (time += ms) });
}

export function setPlan(notebook: Notebook, plan: Plan) {
  return notebook.write((edit) =>
    edit.set(ENTITLEMENT, { plan, proExpiresAt: null, verifiedAt: edit.now }),
  );
}

export async function testNotebook({
  plan,
  ...options
}: Partial<NotebookOptions> & { plan?: Plan } = {}) {
  const notebook = await openNotebook({
    clock: Date.now,
    newId: randomUUID,
    ...options,
    connection: options.connection ?? connect(),
  });
  if (plan) await setPlan(notebook, plan);
  return notebook;
}

export function addTracks(notebook: Notebook, tracks: Partial<Fields<'track'>>[]) {
  return notebook.write((edit) =>
    tracks.map((fields, at) =>
      edit.create('track', { title: `Track ${at + 1}`, source: 'manual', ...fields }),
    ),
  );
}

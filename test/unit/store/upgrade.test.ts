import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseChange } from '@/domain/api';
import { versionsOf } from '@/services/account/moving';
import { planOf, readSlot } from '@/services/notebook';
import { SET_DRAFT } from '@/services/setDraft';
import { CURSOR } from '@/services/sync/slots';
import expected from '../../fixtures/v1/device.json';
import { testNotebook } from '../../support/notebook';
import { connect } from '../../support/sqlite';

const folder = mkdtempSync(join(tmpdir(), 'blendline-'));
afterAll(() => rmSync(folder, { recursive: true }));

it('opens a version 1 device database whole', async () => {
  const copy = join(folder, 'device.sqlite');
  copyFileSync('test/fixtures/v1/device.sqlite', copy);
  const notebook = await testNotebook({ connection: connect(copy) });
  const { library, values, queue } = notebook.getState();
  await notebook.close();

  const versions = versionsOf(library);
  expect(new Set(versions)).toEqual(new Set(expected.versions));
  expect(queue).toEqual(expected.queue);
  expect(notebook.deviceId).toBe(expected.deviceId);
  expect(versions.map(parseChange)).toEqual(versions);
  expect(planOf(values)).toBe('pro');
  expect(readSlot(values, CURSOR)).toBe('epoch:12');
  expect(readSlot(values, SET_DRAFT).steps[1].note).toBe('Lights down');
});

import { pull } from './pull';
import { push } from './push';
import { expireReplaced } from './review';
import type { SyncRun } from './run';

/** Pulling first lets an unsent edit meet its rival here, where the loser can be kept. */
export async function syncOnce(run: SyncRun): Promise<void> {
  await pull(run);
  await push(run);
  await expireReplaced(run.notebook);
}

import fc from 'fast-check';
import { manualClock } from '../support/notebook';
import { startServer } from '../support/server';
import { simulate, stories } from '../support/simulation';

it('three devices end equal and lose nothing on PostgreSQL', async () => {
  const clock = manualClock();
  const server = await startServer({ clock, limits: { pageChanges: 7 } });
  const seed = fc.readConfigureGlobal().seed + 1;
  await fc
    .assert(
      fc.asyncProperty(stories, (story) => simulate(story, server, clock)),
      { numRuns: 25, seed },
    )
    .finally(server.stop);
}, 300_000);

import fc from 'fast-check';
import { createMemoryServer } from '../../support/memoryServer';
import { manualClock } from '../../support/notebook';
import { simulate, stories } from '../../support/simulation';

const numRuns = Number(process.env.SIMULATION_RUNS ?? 250);

it(
  `three devices end equal and lose nothing, in ${numRuns} random stories`,
  () =>
    fc.assert(
      fc.asyncProperty(stories, (story) => {
        const clock = manualClock();
        return simulate(story, createMemoryServer({ clock, limits: { pageChanges: 3 } }), clock);
      }),
      { numRuns },
    ),
  numRuns * 2000,
);

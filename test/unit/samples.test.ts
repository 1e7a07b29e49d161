import { FREE_LIMITS, LIMITED_ENTITIES, usage } from '@/domain/limits';
import { createDeveloperTools } from '../../dev/developer/tools';
import { generatedLibrary } from '../../dev/samples';
import { testNotebook } from '../support/notebook';

test('the sample library leaves room on the free plan, however often it is loaded', async () => {
  const notebook = await testNotebook();
  const { loadSample } = createDeveloperTools(notebook);
  await loadSample();
  const used = usage(notebook.getState().library);
  for (const kind of LIMITED_ENTITIES) expect(used[kind]).toBeLessThan(FREE_LIMITS[kind]);

  await loadSample();
  expect(usage(notebook.getState().library)).toEqual(used);
});

test('a generated library passes the write path, with the rest in proportion', async () => {
  const notebook = await testNotebook();
  await createDeveloperTools(notebook).loadGenerated(2000);
  expect(usage(notebook.getState().library)).toEqual({ track: 2000, transition: 600, playlist: 8 });
});

test('a seed decides the generated library', () => {
  const now = Date.now();
  expect(generatedLibrary(200, now, 7)).toEqual(generatedLibrary(200, now, 7));
  expect(generatedLibrary(200, now, 7)).not.toEqual(generatedLibrary(200, now, 8));
});

import { upToDateBuild } from '../../../scripts/webBuilds';
import { test } from '.';

test('export the web app', async ({ build }) => {
  await upToDateBuild(build);
});

import { account } from './en/account';
import { build } from './en/build';
import { common } from './en/common';
import { deleted } from './en/deleted';
import { fileErrors } from './en/fileErrors';
import { insights } from './en/insights';
import { library } from './en/library';
import { mix } from './en/mix';
import { plan } from './en/plan';
import { playlist } from './en/playlist';
import { session } from './en/session';
import { set } from './en/set';
import { settings } from './en/settings';
import { shell } from './en/shell';
import { sync } from './en/sync';
import { track } from './en/track';
import { transfer } from './en/transfer';

/** Every string that a user sees. */
export const en = {
  account,
  build,
  common,
  deleted,
  fileErrors,
  insights,
  library,
  mix,
  plan,
  playlist,
  session,
  set,
  settings,
  shell,
  sync,
  track,
  transfer,
} as const;

import type { ReactNode } from 'react';

/** Only a browser has a title to set. */
export function DocumentTitle(_props: { title: string }): ReactNode {
  return null;
}

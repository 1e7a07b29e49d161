import { use, type ReactNode } from 'react';

// All that draws is a second script, which the browser readies while SQLite starts.
// An entry point that imported a component directly would pull most of it into the first.
const loading = import('@/screens');

export function Routes(): ReactNode {
  const screens = use(loading);
  return <screens.Routes />;
}

export function HouseBanner(): ReactNode {
  const screens = use(loading);
  return <screens.HouseBanner />;
}

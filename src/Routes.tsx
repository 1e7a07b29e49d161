import { ExpoRoot } from 'expo-router';
import Head from 'expo-router/head';
import type { ReactNode } from 'react';

// Kept apart from start(), which Fast Refresh would otherwise run again for each new route.
const routes = require.context('../app', true, /\.tsx$/);

export function Routes(): ReactNode {
  return (
    <Head.Provider>
      <ExpoRoot context={routes} />
    </Head.Provider>
  );
}

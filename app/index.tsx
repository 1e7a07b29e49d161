import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function Launch(): ReactNode {
  return <Redirect href="/library" />;
}

export const TABS = [
  { name: 'library', icon: 'albums' },
  { name: 'mix', icon: 'git-merge' },
  { name: 'build', icon: 'color-wand' },
  { name: 'insights', icon: 'stats-chart' },
  { name: 'settings', icon: 'settings' },
] as const;

export type Tab = (typeof TABS)[number];

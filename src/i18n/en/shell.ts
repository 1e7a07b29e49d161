export const shell = {
  tabs: {
    library: 'Library',
    mix: 'Mix',
    build: 'Build',
    insights: 'Insights',
    settings: 'Settings',
  },
  opening: 'Opening',
  update: { ready: 'A new version is ready', later: 'Later', apply: 'Update' },
  retry: 'Retry',
  otherTab: {
    title: 'Open in another tab',
    body: 'Blendline works in one tab at a time. Everything you saved there is here too.',
    useHere: 'Use here',
  },
  cannotOpen: {
    title: 'Your library could not be opened',
    body: 'Nothing was changed or erased. Check that this device has free space and lets Blendline store data. A private browser window may not.',
  },
  newerLibrary: {
    title: 'Update Blendline',
    body: 'A newer version saved this library, and this one cannot read it. Nothing was changed. Update the app, then retry.',
  },
  crashed: {
    title: 'Something went wrong',
    body: 'This screen stopped working. Everything you saved is safe.',
  },
  notFound: {
    title: 'Nothing here',
    body: 'This address leads nowhere in Blendline.',
    leave: 'Open Library',
  },
} as const;

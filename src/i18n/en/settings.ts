export const settings = {
  title: 'Settings',
  device: 'This device',
  tolerance: 'BPM tolerance',
  toleranceHint: 'How far the tempo may move and still fit.',
  theme: 'Theme',
  themes: { system: 'System', dark: 'Dark', light: 'Light' },
  library: 'Library',
  duplicates: 'Merge duplicates',
  version: 'Blendline {{version}}',
  genres: {
    title: 'Custom genres',
    add: 'Add genre',
    rename: 'Rename genre',
    deleteNamed: 'Delete {{name}}',
    mergeHint: 'Give it another genre’s name to merge the two.',
    renamed: 'Genre renamed',
    taken: 'There is already a genre with this name.',
    empty: {
      title: 'No custom genres yet',
      body: 'Add the names that you sort your own records by.',
    },
  },
} as const;

export const plan = {
  advertisement: 'Advertisement',
  banner: {
    title: 'Bring your whole collection',
    body: 'Blendline Pro has no limits and no ads.',
    mark: 'Ad',
  },
} as const;

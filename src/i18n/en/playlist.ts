export const playlist = {
  playlist: 'Playlist',
  new: 'New playlist',
  create: 'Create',
  namePlaceholder: 'Friday’s USB stick',
  rename: 'Rename playlist',
  addTracks: 'Add tracks',
  addTo: 'Add to playlist',
  added: 'Added to “{{name}}”',
  alreadyAdded: 'Added',
  removeTracks: 'Remove tracks',
  removeNamed: 'Remove {{name}}',
  removed: 'Removed “{{name}}”',
  none: {
    title: 'No playlists yet',
    body: 'Gather tonight’s USB stick or record bag, then build and mix from it alone.',
  },
  empty: { title: 'No tracks in this playlist', body: 'Add as many as you like at once.' },
  pool: {
    title: 'Choose tracks from',
    all: 'All tracks',
    spoken: 'Choose tracks from: {{name}}',
  },
} as const;

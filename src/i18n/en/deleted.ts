export const deleted = {
  title: 'Recently Deleted',
  explanation: 'Items stay here for {{days}} days, then go for good.',
  kind: {
    track: 'Track',
    transition: 'Match',
    playlist: 'Playlist',
    set: 'Set',
    session: 'Session',
  },
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  restored: 'Restored “{{name}}”',
  forever: 'Delete forever',
  foreverNamed: 'Delete {{name}} forever',
  all: 'Delete all',
  confirm_one: 'Delete “{{name}}” forever?',
  confirm_other: 'Delete {{count, number}} items forever?',
  warning: 'This can’t be undone. Sets, playlists and sessions keep a track’s title and artist.',
  empty: {
    title: 'Nothing deleted',
    body: 'Tracks, matches, playlists, sets and sessions that you delete wait here for {{days}} days.',
  },
} as const;

export type { OutgoingList, OutgoingTrack } from '../collection';
export { writeM3u } from './m3u';
export { writePlaylistCsv } from './playlistCsv';
export { writeRekordboxXml } from './rekordbox';

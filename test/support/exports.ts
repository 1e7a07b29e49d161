import { xmlElement as xml } from './libraries';

export function traktorEntry(title: string, children: string[] = [], volume = 'Macintosh HD') {
  const location = xml('LOCATION', { VOLUME: volume, DIR: '/:Music/:', FILE: `${title}.mp3` });
  return xml('ENTRY', { TITLE: title, ARTIST: 'Orla' }, [location, ...children]);
}

export function traktorList(name: string, entries: string[], type = 'LIST') {
  return xml('NODE', { TYPE: 'PLAYLIST', NAME: name }, [xml('PLAYLIST', { TYPE: type }, entries)]);
}

export function traktorFolder(name: string, nodes: string[]) {
  return xml('NODE', { TYPE: 'FOLDER', NAME: name }, [xml('SUBNODES', {}, nodes)]);
}

export function traktorPlace(title: string, play?: Record<string, number>) {
  const key = xml('PRIMARYKEY', { TYPE: 'TRACK', KEY: `Macintosh HD/:Music/:${title}.mp3` });
  return xml('ENTRY', {}, play ? [key, xml('EXTENDEDDATA', play)] : [key]);
}

export function traktorNml(entries: string[], nodes: string[] = []) {
  return xml('NML', { VERSION: 19 }, [
    xml('COLLECTION', { ENTRIES: 999 }, entries),
    xml('SETS', {}, [xml('SET', {}, [xml('LOCATION', { FILE: 'Remix.set' })])]),
    xml('PLAYLISTS', {}, [traktorFolder('$ROOT', nodes)]),
  ]);
}

export const virtualDjDatabase = (songs: string[]) =>
  xml('VirtualDJ_Database', { Version: 8.5 }, songs);

/** A session that starts and ends as given, with a track at each of `times`. */
export function seratoCsv(start: string, times: string[], end = '') {
  const rows = [
    ['name', 'artist', 'start time', 'end time', 'playtime', 'deck', '', 'bpm'],
    ['Harbour Room', '', start, end, '02:00:00', '', '', ''],
    ...times.map((time, at) => [`Track ${at}`, 'Orla', time, '', '00:04:00', '1', '', '124']),
  ];
  return rows.map((cells) => `"${cells.join('","')}"\r\n`).join('');
}

export const REKORDBOX_CUE = `REM DATE 2025-06-14 10:20 PM
REM RECORDED_BY "rekordbox-dj"
TITLE "Rooftop"
PERFORMER "DJ Me"
FILE "Rooftop.wav" WAVE
\tTRACK 01 AUDIO
\t\tTITLE "Kiln"
\t\tPERFORMER "Petra"
\t\tFILE "C:/Music/Kiln.mp3" WAVE
\t\tINDEX 01 00:00:00
\tTRACK 02 AUDIO
\t\tTITLE "Ferry (12" Mix)"
\t\tINDEX 01 01:45:10
`;

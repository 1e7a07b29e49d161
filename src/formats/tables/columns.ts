import { foldForSearch } from '@/domain/text';

// What programs and people call each column, best first. A name listed twice goes to the first
// column that is still free: Tempo is the BPM, but beside a BPM it is Italian for the length.
const NAMES = {
  title: `title, track title, track name, song title, song name, name, song, titel, tracktitel,
    titre, titre du morceau, nom du titre, título, título de la pista, título da faixa, titolo,
    titolo brano, nombre de la canción, nome da faixa, nome della traccia, nome brano, nummernaam,
    låtens namn, parça adı, tytuł, название, タイトル, トラックタイトル, トラック名, 曲名, 标题, 제목,
    tune, track`,
  artist: `artist, artists, artist name, artist name(s), track artist, performer, author, interpret,
    künstler, künstlername(n), artiste, nom(s) de l'artiste, artista, nombre(s) del artista,
    nome(s) do artista, nome dell'artista, artiest, naam van artiest, artistens namn, sanatçı adı,
    wykonawca, исполнитель, アーティスト, アーティスト名, 艺术家, 아티스트`,
  mix: 'mix, mix name, remix, version',
  bpm: 'bpm, tempo (bpm), average bpm, beats per minute, tempo, テンポ',
  camelotKey: `camelot, camelot key, key (camelot), key, key result, initial key, musical key,
    open key, tonality, tonart, tonalité, clé, tonalidad, clave, tonalità, tonalidade, tom,
    toonsoort, tonacja, тональность, キー`,
  mode: 'mode, modus, modo, modalità, scale',
  energy: 'energy, energy level, energy (1-10), energie, energia',
  genre:
    'genre, genres, género, géneros, genere, generi, gatunek, жанр, ジャンル, 流派, 장르, style',
  mood: 'mood, vibe, stimmung',
  notes: `comment, comments, notes, note, kommentar, kommentare, commentaire, commentaires,
    comentario, comentarios, commento, commenti, opmerkingen, collection notes, コメント`,
  milliseconds: 'duration ms, track duration ms',
  durationSeconds: `length (s), length, duration, duration (s), duration seconds, seconds, dauer,
    länge, durée, duración, durata, duração, duur, time, zeit, temps, tiempo, tijd, 時間, tempo`,
  location: `location, path, file path, speicherort, emplacement, ubicación, posizione, locatie,
    file name, file, url`,
  playlist: 'playlist name, collection name, playlist, crate',
  startTime: 'start time',
  endTime: 'end time',
  playtime: 'playtime',
  deck: 'deck',
  discogsRelease: 'release_id',
};

export type Column = keyof typeof NAMES;

/** Where each known column is in a row. */
export type Columns = Partial<Record<Column, number>>;

/** A row's text by column. A column that the table lacks is undefined; an empty cell is ''. */
export type Cells = Partial<Record<Column, string>>;

const LONGEST_NAME = 60;

export function foldHeading(heading: string): string {
  // Exportify's length ends so in each of its languages.
  if (/\(ms\)$/i.test(heading)) return 'durationms';
  return foldForSearch(heading.slice(0, LONGEST_NAME)).replace(/[\s_().:'"*-]/g, '');
}

const HEADINGS = Object.entries(NAMES).map(
  ([column, names]) => [column as Column, names.split(',').map(foldHeading)] as const,
);

export function findColumns(header: readonly string[]): Columns {
  const free = header.map(foldHeading);
  const columns: Columns = {};
  for (const [column, headings] of HEADINGS) {
    const heading = headings.find((candidate) => free.includes(candidate));
    if (heading === undefined) continue;
    const at = free.indexOf(heading);
    columns[column] = at;
    free[at] = '';
  }
  return columns;
}

export function cellsOf(row: readonly string[], columns: Columns): Cells {
  const cells: Cells = {};
  for (const [column, at] of Object.entries(columns)) cells[column as Column] = row[at] ?? '';
  return cells;
}

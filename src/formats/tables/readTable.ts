import { groupBy } from '@/domain/groupBy';
import { addFileList, addTrack, emptyCollection, finishCollection } from '../collecting';
import { trackAsWritten } from '../incomingTrack';
import { forEachPaced } from '../pacer';
import type { ReadResult, TextFile } from '../reading';
import { cellsOf } from './columns';
import { delimitedRows } from './delimited';
import { checkShape, findLayout, type Layout } from './layout';
import { isOwnHeader, unguardCell } from './ownCsv';
import { fixedWidthRows, isFixedWidth, isRekordboxText, rekordboxRows } from './plainText';
import { interpretRow, isTotal, rawTrackOf } from './rowTrack';
import type { Row } from './rows';
import { isSessionRow, readSeratoHistory } from './serato';

function readRows(file: TextFile, opening: readonly string[]): Promise<Row[]> {
  if (isRekordboxText(opening, file.text)) return rekordboxRows(file);
  return isFixedWidth(opening) ? fixedWidthRows(file) : delimitedRows(file);
}

async function readOwnPlaylist(file: TextFile, { columns, body }: Layout): Promise<ReadResult> {
  const collection = emptyCollection();
  await forEachPaced(body, file.pace, ({ cells }) => {
    addTrack(collection, trackAsWritten(rawTrackOf(cellsOf(cells.map(unguardCell), columns))));
  });
  addFileList(collection, file.name, { maybeHistory: false });
  return finishCollection('table', collection);
}

async function readTrackList(file: TextFile, { columns, body }: Layout): Promise<ReadResult> {
  const collection = emptyCollection();
  const listed: { name: string; track: number }[] = [];
  await forEachPaced(body, file.pace, (row) => {
    const cells = cellsOf(row.cells, columns);
    if (row === body.at(-1) && isTotal(cells)) return;
    const track = addTrack(collection, interpretRow(cells));
    if (track !== undefined && cells.playlist) listed.push({ name: cells.playlist, track });
  });

  for (const [name, entries] of groupBy(listed, (entry) => entry.name)) {
    collection.playlists.push({ name, sourceKey: name, tracks: entries.map(({ track }) => track) });
  }
  // Discogs lists a shelf of records, in no order to play them in.
  if (listed.length === 0 && collection.tracks.length > 0 && columns.discogsRelease === undefined) {
    addFileList(collection, file.name, { maybeHistory: columns.milliseconds === undefined });
  }
  return finishCollection('table', collection);
}

/** Reads any table by the names of its columns. `opening` holds the file's first lines. */
export async function readTable(whole: TextFile, opening: readonly string[]): Promise<ReadResult> {
  const half = (start: number): TextFile => ({
    ...whole,
    pace: (fraction) => whole.pace(start + fraction / 2),
  });
  const layout = findLayout(await readRows(half(0), opening), whole.answers.columns);
  if ('topic' in layout) return { kind: 'question', question: layout };
  checkShape(layout, whole.text);

  const file = half(0.5);
  const { header, columns, body } = layout;
  if (isOwnHeader(header)) return readOwnPlaylist(file, layout);
  const at = body.findIndex(({ cells }) => cellsOf(cells, columns).title);
  const first = cellsOf(body[at]?.cells ?? [], columns);
  const second = cellsOf(body[at + 1]?.cells ?? [], columns);
  if (!isSessionRow(first, second)) return readTrackList(file, layout);
  const plays = body.slice(at + 1).map(({ cells }) => cellsOf(cells, columns));
  return readSeratoHistory(file, first, plays);
}

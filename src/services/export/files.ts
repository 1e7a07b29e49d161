import { lightFormat } from 'date-fns/lightFormat';
import { findGenre } from '@/domain/genres';
import type { Library } from '@/domain/library';
import type { Timestamp } from '@/domain/time';
import { listedTrackIds, type ListEntity, type TrackList } from '@/domain/trackLists';
import { trackRef } from '@/domain/tracks';
import { writeArchive } from '@/formats/archive/write';
import { createPacer, type Progress } from '@/formats/pacer';
import { stage } from '@/formats/stage';
import {
  writeM3u,
  writePlaylistCsv,
  writeRekordboxXml,
  type OutgoingTrack,
} from '@/formats/writers';
import type { TextFile } from '@/platform/files';
import { archiveOfList, backupOf } from './archive';
import { safeFileName } from './fileName';

const MIME_TYPES = {
  m3u8: 'audio/x-mpegurl',
  xml: 'text/xml',
  csv: 'text/csv',
  json: 'application/json',
} as const;

export type ExportFormat = keyof typeof MIME_TYPES;

export const EXPORT_FORMATS: Record<ListEntity, readonly ExportFormat[]> = {
  playlist: ['m3u8', 'xml', 'csv', 'json'],
  set: ['m3u8', 'xml', 'json'],
  session: ['m3u8', 'xml', 'json'],
};

/** DJ programs find a track by its file's path, so these formats leave out any that has none. */
export function needsPaths(format: ExportFormat): boolean {
  return format === 'm3u8' || format === 'xml';
}

export function outgoingTracks(library: Library, list: TrackList): OutgoingTrack[] {
  return listedTrackIds(library, list).map((id) => {
    const { state, track } = trackRef(library, id);
    return state === 'gone' ? track : { ...track, genre: findGenre(library, track.genreId)?.name };
  });
}

const localDay = (time: Timestamp): string => lightFormat(new Date(time), 'yyyy-MM-dd');

export function exportName(list: TrackList): string {
  return 'startedAt' in list ? (list.name ?? localDay(list.startedAt)) : list.name;
}

function textFile(name: string, format: ExportFormat, text: string): TextFile {
  return { name: safeFileName(name, format), mimeType: MIME_TYPES[format], text };
}

export async function listFile(
  library: Library,
  list: TrackList,
  format: ExportFormat,
  now: Timestamp,
): Promise<TextFile> {
  const name = exportName(list);
  const tracks = outgoingTracks(library, list);
  const writers: Record<ExportFormat, () => string | Promise<string>> = {
    m3u8: () => writeM3u({ name, tracks }),
    xml: () => writeRekordboxXml({ name, tracks }),
    csv: () => writePlaylistCsv(tracks),
    json: () => archiveOfList(library, list, now).then(writeArchive),
  };
  return textFile(name, format, await writers[format]());
}

export async function backupFile(
  library: Library,
  now: Timestamp,
  progress: Progress = {},
): Promise<TextFile> {
  const pace = createPacer(progress);
  const archive = await backupOf(library, now, stage(pace, 0, 0.5));
  const text = await writeArchive(archive, stage(pace, 0.5, 1));
  return textFile(`Blendline backup ${localDay(now)}`, 'json', text);
}

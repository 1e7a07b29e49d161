import type { Track } from '@/domain/records';
import type { Timestamp } from '@/domain/time';

/** A picked file. Readers ask for byte ranges, so a large file is never held whole. */
export interface FileSource {
  name: string;
  size: number;
  /** Gives fewer bytes than asked for at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** A track as a file describes it, with every value already within the record's limits. */
export interface IncomingTrack extends Pick<
  Track,
  | 'title'
  | 'artist'
  | 'bpm'
  | 'camelotKey'
  | 'energy'
  | 'mood'
  | 'notes'
  | 'durationSeconds'
  | 'location'
> {
  genre?: string;
  /** A sample or demo track that came with the DJ program. */
  factorySample?: boolean;
  /** Fields that were cut, or left empty for being out of range. */
  adjusted?: readonly AdjustedField[];
}

export type AdjustedField = Exclude<keyof IncomingTrack, 'factorySample' | 'adjusted'>;

export interface IncomingPlaylist {
  /** With its folders. */
  name: string;
  /** The program and the playlist's path in it, which next month's export gives again. */
  sourceKey: string;
  /** Places in `Collection.tracks`. */
  tracks: number[];
  /** A list that the program keeps for itself, such as Traktor's loops. */
  builtIn?: boolean;
  /** The file cannot say whether this is a playlist or a night's history. */
  maybeHistory?: boolean;
  /** The night that it was, should it be a history and its name hold a date. */
  date?: Timestamp;
}

export interface IncomingHistory {
  name: string;
  sourceKey: string;
  /** When the night began, if the file says. */
  date?: Timestamp;
  /** Every played row, in order. Either all have a time or none has. */
  plays: { track: number; playedAt?: Timestamp }[];
}

/** The one shape that every reader of tags and of other programs' files gives. */
export interface Collection {
  /** Every entry in file order, repeats and samples included. */
  tracks: IncomingTrack[];
  playlists: IncomingPlaylist[];
  histories: IncomingHistory[];
  /** How many entries were left out for having neither a title nor a path. */
  skipped?: number;
}

/** A track as the writers take it: its genre is a name. */
export type OutgoingTrack = Pick<IncomingTrack, AdjustedField>;

export interface OutgoingList {
  name: string;
  tracks: readonly OutgoingTrack[];
}

export type FileErrorCode =
  | 'empty'
  | 'unsupported'
  | 'workbook'
  | 'database'
  | 'tooLarge'
  | 'tooDeep'
  | 'tooManyTracks'
  | 'noTracks'
  | 'noTitles'
  | 'truncated'
  | 'brokenXml'
  | 'openQuote'
  | 'extraCells'
  | 'brokenJson'
  | 'schema'
  | 'newerVersion';

export interface FilePlace {
  line?: number;
  /** A path such as `tracks[3].bpm`. */
  field?: string;
  /** What is wrong there, in a few words. */
  detail?: string;
}

/** A file that was refused. `describeFileError` turns it into a sentence. */
export class FileError extends Error {
  override readonly name = 'FileError';

  constructor(
    readonly code: FileErrorCode,
    readonly place: FilePlace = {},
  ) {
    super(code);
  }
}

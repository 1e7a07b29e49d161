import type { ListItem, TrackItem } from './contents';

/** What the user has put right in the preview. Each can change what a row is the same as. */
export interface Corrections {
  edits: ReadonlyMap<TrackItem, TrackItem>;
  keepBoth: ReadonlyMap<TrackItem, boolean>;
  asHistory: ReadonlyMap<ListItem, boolean>;
}

/** What the user wants taken. */
export interface Choices {
  /** Whether rows and lists start ticked. If not, a ticked list ticks its tracks. */
  everything: boolean;
  ticks: ReadonlyMap<TrackItem | ListItem, boolean>;
  takeMatches: boolean;
  /** Lets the file's BPMs and keys replace those of known tracks. */
  takeChanges: boolean;
  /** The same for file paths, which change when the music is moved. */
  takePaths: boolean;
}

export const NO_CORRECTIONS: Corrections = {
  edits: new Map(),
  keepBoth: new Map(),
  asHistory: new Map(),
};

export const DEFAULT_CHOICES: Choices = {
  everything: true,
  ticks: new Map(),
  takeMatches: true,
  takeChanges: false,
  takePaths: false,
};

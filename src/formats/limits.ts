export const MEGABYTE = 1_000_000;

/** Audio files have no size limit, since only their tags are read. */
export const FILE_LIMITS = {
  /** Just under the longest string that Hermes can hold. */
  textBytes: 256 * MEGABYTE,
  depth: 64,
  tracks: 500_000,
} as const;

const FILE_URL = /^file:\/\/(?:localhost)?/i;
const WINDOWS_PATH = /^([a-z]:[\\/]|[\\/]{2})/i;
const ESCAPES = /(?:%[0-9a-f]{2})+/gi;

/** A file's name without its folders, from a Windows or a Mac path. */
export function baseName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

export function hasAudioExtension(name: string): boolean {
  return /\.(mp[34]|m4a|aac|flac|wav|aif[fc]?|og[ga]|opus|wma)$/i.test(name);
}

export function withoutExtension(name: string): string {
  return name.replace(/(.)\.([a-z][a-z\d]{1,3}|vdjsample)$/i, '$1');
}

/** Undoes percent-encoding, and leaves alone whatever only looks like it: `100% Pure`. */
export function unescapePercents(text: string): string {
  return text.replace(ESCAPES, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/**
 * A path or a `file://` address, as the system that it comes from spells it. One file then has
 * one path, whichever program named it. `URL` is no use here: rekordbox leaves `#` unescaped.
 */
export function nativePath(location: string): string {
  const path = FILE_URL.test(location)
    ? unescapePercents(location.replace(FILE_URL, '')).replace(/^\/(?=[a-z]:\/)/i, '')
    : location;
  return WINDOWS_PATH.test(path) ? path.replace(/\//g, '\\') : path;
}

/** The address as rekordbox writes it, which leaves `#`, `+` and `,` as they are. */
export function urlFromPath(path: string): string {
  const slashed = WINDOWS_PATH.test(path) ? path.replace(/\\/g, '/') : path;
  const escaped = encodeURI(slashed).replace(/[&?]/g, encodeURIComponent);
  // A streamed track's `tidal:tracks:1` follows the host with no slash.
  return `file://localhost${/^(\/|[a-z]{2,}:)/.test(escaped) ? '' : '/'}${escaped}`;
}

const FACTORY_FOLDERS = new RegExp(
  [
    '(PioneerDJ|rekordbox)/(Sampler|Demo Tracks)/',
    'VirtualDJ/Sampler/',
    'Traktor[^/]{0,20}/Factory Sounds/',
    '\\.vdjsample$',
  ].join('|'),
  'i',
);

/** Only its path tells a sample that came with a DJ program from the DJ's own music. */
export function isFactorySample(path: string): boolean {
  return FACTORY_FOLDERS.test(path.replace(/\\/g, '/'));
}

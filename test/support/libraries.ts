export interface ExportedTrack {
  title?: string;
  artist?: string;
  mix?: string;
  bpm?: number;
  key?: string;
  genre?: string;
  seconds?: number;
  comment?: string;
  /** With forward slashes. Each track gets one of its own by default, and '' gives it none. */
  path?: string;
}

export function xmlElement(
  name: string,
  attributes: Record<string, string | number | undefined>,
  children: readonly string[] = [],
) {
  const escape = (text: string) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
  const written = Object.entries(attributes)
    .map(([key, value]) => (value === undefined ? '' : ` ${key}="${escape(String(value))}"`))
    .join('');
  return children.length === 0
    ? `<${name}${written}/>`
    : `<${name}${written}>\n${children.join('\n')}\n</${name}>`;
}

function rekordboxTrack(track: ExportedTrack, at: number) {
  const path = track.path ?? `/Users/dj/Music/Track ${at + 1}.mp3`;
  const bpm = (track.bpm ?? 0).toFixed(2);
  const attributes = {
    TrackID: at + 1,
    Name: track.title ?? '',
    Artist: track.artist ?? '',
    Composer: '',
    Album: '',
    Grouping: '',
    Genre: track.genre ?? '',
    Kind: 'MP3 File',
    Size: 12_345_678,
    TotalTime: Math.round(track.seconds ?? 0),
    DiscNumber: 0,
    TrackNumber: 0,
    Year: 2024,
    AverageBpm: bpm,
    DateAdded: '2024-01-10',
    BitRate: 320,
    SampleRate: 44_100,
    Comments: track.comment ?? '',
    PlayCount: 0,
    Rating: 0,
    Location: path && `file://localhost/${encodeURI(path.replace(/^\//, ''))}`,
    Remixer: '',
    Tonality: track.key ?? '',
    Label: '',
    Mix: track.mix ?? '',
  };
  const grid = xmlElement('TEMPO', { Inizio: 0.025, Bpm: bpm, Metro: '4/4', Battito: 1 });
  return xmlElement('TRACK', attributes, [grid]);
}

function rekordboxNode([name, ...inner]: string[], places: readonly number[]): string {
  if (inner.length > 0) {
    return xmlElement('NODE', { Type: 0, Name: name, Count: 1 }, [rekordboxNode(inner, places)]);
  }
  const entries = places.map((at) => xmlElement('TRACK', { Key: at + 1 }));
  return xmlElement('NODE', { Name: name, Type: 1, KeyType: 0, Entries: places.length }, entries);
}

/** `playlists` maps `Folder/Name` to places in `tracks`. */
export function rekordboxXml({
  tracks,
  playlists = {},
}: {
  tracks: readonly ExportedTrack[];
  playlists?: Record<string, readonly number[]>;
}) {
  const nodes = Object.entries(playlists).map(([path, at]) => rekordboxNode(path.split('/'), at));
  const root = xmlElement('NODE', { Type: 0, Name: 'ROOT', Count: nodes.length }, nodes);
  const body = xmlElement('DJ_PLAYLISTS', { Version: '1.0.0' }, [
    xmlElement('PRODUCT', { Name: 'rekordbox', Version: '7.0.0', Company: 'AlphaTheta' }),
    xmlElement('COLLECTION', { Entries: tracks.length }, tracks.map(rekordboxTrack)),
    xmlElement('PLAYLISTS', {}, [root]),
  ]);
  return `<?xml version="1.0" encoding="UTF-8"?>\n${body}\n`;
}

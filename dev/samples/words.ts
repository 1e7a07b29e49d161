const words = (text: string): string[] => text.trim().split(/\s*[,\n]\s*/);

export const ADJECTIVES = words(`
  Amber, Hollow, Electric, Slow, Velvet, Broken, Distant, Liquid, Neon, Silent, Golden, Restless
  Lunar, Concrete, Tender, Endless, Hidden, Magnetic, Pale, Crimson, Northern, Wild, Analog, Deep
  Burning, Frozen, Secret, Heavy, Sunken, Lucid, Midnight, Paper, Violet, Faded, Open, Salt, Raw
  Inner, Second, Last, Cosmic, Acid, Sweet, Blue, Bitter, Early, Quiet, Solar, Plastic, Lost`);

export const NOUNS = words(`
  Static, Weather, Harbour, Signal, Mirror, Garden, Engine, Horizon, Ritual, Circuit, River, Motion
  Shadow, Lantern, Orbit, Fever, Window, Tide, Pressure, Echo, Compass, Parade, Thunder, Avenue, Love
  Machine, Season, Island, Theory, Rhythm, Shelter, Current, Pattern, Spiral, Meadow, Voltage, Night
  Dancer, Station, Dream, Heart, Groove, Light, Memory, Desire, Forest, Satellite, Body, Smoke, Rain`);

export const PHRASES = words(`
  Don’t Stop the, Can't Hold the, Back to the, Into the, Waiting for the, Lost in the, After the
  Give Me the, It’s Only, All This, One More, No More, Under the, Feel the, You & the`);

export const FOREIGN_TITLES = words(`
  Émigré, Männer, Corazón, Déjà Vu, São João, Fräulein, Mañana, Rêverie, Gökyüzü, Nattvärd, Saudade
  Überall, L’Été, Żywioł, Straße, Þoka, Ночь, Северный ветер, Місто, Θάλασσα, 夜明け, 東京の雨
  サイレン, 새벽, 月光, ليل, חלום, बारिश, คลื่น`);

export const FIRST_NAMES = words(`
  Orla, Søren, Mina, Inès, Tomás, Yuki, Anouk, Kwame, Zoë, Ilya, Noor, Björn, Lucía, Dario, Femi
  Maren, Théo, Priya, Łukasz, Hana, Idris, Çağla, Nico, Wren, Amara, Jonas, Selin, Ravi, Elke, Otis`);

export const GROUP_ENDINGS = words(
  'Unit, Collective, System, Club, Sound, Trio, Project, Assembly',
);

export const SYLLABLES = words(`
  ka, lo, mi, ren, tor, va, sel, dun, o, ri, na, bel, zu, fen, ash, ko, lin, mar, the, yo, gra, vik
  so, el, bra, chi, dor, ny, que, hal, is, ta, wen, pe, stro, ja, lu, ber, ex, gi, ø, ré, kü, ño`);

export const MIX_NAMES = words(`
  Original Mix, Original Mix, Extended Mix, Extended Mix, Dub, Club Mix, Radio Edit, Instrumental
  12" Version, VIP, 2019 Remaster, Live`);

export const MOODS = words('Hypnotic, Warm, Dark, Driving, Euphoric, Dreamy, Groovy, Raw, Playful');

export const MATCH_NOTES = [
  'Swap bass at the second drop, 32 bars',
  'Echo out, cut on the one',
  'Long blend over the outro, keep the mids down',
  'Loop the last 8 and filter in',
  'Come in on the breakdown',
  'Vocals clash: wait for the instrumental',
  'Start from the second cue',
  'Quick cut after the snare roll',
];

export const VENUES = [
  'Harbour Room',
  'Practice',
  'Radio hour',
  'The Boiler Loft',
  'Rooftop',
  'Café Ostwind',
];

/** Built-in genres, with the tempo that each gathers around. */
export const GENRE_TEMPOS = Object.entries({
  'Afro House': 122,
  Breaks: 132,
  'Deep House': 122,
  Disco: 118,
  Downtempo: 100,
  'Drum & Bass': 174,
  Dubstep: 140,
  Electro: 130,
  'Hip-Hop': 92,
  House: 125,
  'Melodic Techno': 125,
  Minimal: 127,
  'Progressive House': 124,
  'Tech House': 127,
  Techno: 134,
  Trance: 138,
  'UK Garage': 133,
});

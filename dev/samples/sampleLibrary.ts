import type { CamelotKey } from '@/domain/keys';
import type { Track } from '@/domain/records';
import { DAY_MS } from '@/domain/time';
import { inventDj, inventMatches, matchOf, playlistOf } from './history';
import { createRandom } from './random';
import { SAMPLE_STAMP, type Sample } from './sample';
import { inventTrack } from './tracks';
import { VENUES } from './words';

type Favourite = [title: string, artist: string, key: CamelotKey, bpm: number, energy: number];

const FAVOURITES: Favourite[] = [
  ['Amber Static', 'Lowtide Unit', '8A', 124, 6],
  ['Basement Weather', 'Orla Finch', '9A', 126, 7],
  ['Copper Line (Dub)', 'Night Ferry', '8A', 124, 6],
  ['Daybreak Tool', 'Kessa & Rune', '8B', 122.5, 5],
  ['Émigré', 'Søren Vale', '3A', 128, 8],
  ['Fathom Five', 'Deep Parcel', '10A', 127, 8],
  ['Glass Harbour', 'Mina Okoro', '7A', 123, 6],
  ['Halogen', 'Tram Lights', '10B', 128, 9],
  ['Juniper', 'Night Ferry', '9A', 125, 7],
];

const FAVOURITE_MATCHES: [from: string, to: string, priority: number, note?: string][] = [
  ['Amber Static', 'Basement Weather', 1, 'Swap bass at the second drop, 32 bars'],
  ['Amber Static', 'Émigré', 2, 'Echo out, cut on the one'],
  ['Amber Static', 'Daybreak Tool', 3],
  ['Daybreak Tool', 'Amber Static', 1],
  ['Glass Harbour', 'Amber Static', 2],
  ['Juniper', 'Fathom Five', 1, 'Come in on the breakdown'],
  ['Fathom Five', 'Halogen', 2],
];

const WARM_UP = [
  'Daybreak Tool',
  'Amber Static',
  'Basement Weather',
  'Juniper',
  'Fathom Five',
  'Halogen',
];

const OTHER_TITLES = `Idle Hands (White Label)|Kiln|Kite String|Lantern Walk|Last Tram Home|Lido
  Low Orbit (Extended Mix)|Magnetic North|Mañana Temprano|Marble Run|Moth Hour|Nachtbus|Night Porter
  North Pier|Off Season|Open Water (Dub)|Overpass|Paper Moonlight|Patina|Pilot Light|Quarry|Quiet Carriage
  Radiator Song|Rain Check|Rêverie|Ring Road|Salt Flats|Second Shift|Signal Box|Slow Lightning
  Sodium Glow (Orla Finch Remix)|Spare Room|Stairwell|Sunday Market|Switchback|Tape Hiss Romance|Terrazzo
  The Long Way Down|Tidal Clock|Tin Roof|Turnstile|Undertow|Understudy (Club Mix)|Vapour Trail|Velvet Rope
  Viaduct|Warm Front|Wax Poetic|We Don’t Sleep|Wire Garden|Yard Sale|Yellow Line|Zinc|Zócalo|Маяк|夜明け`.split(
  /\||\n\s*/,
);

const OTHER_ARTISTS = [
  'Inès Marlow',
  'Kwame Dunvik',
  'Pale Assembly',
  'Yuki Selren',
  'DJ Halfmoon',
];
const ARTISTS = [...FAVOURITES.map(([, artist]) => artist), ...OTHER_ARTISTS];
const GENRES = Object.entries({
  Disco: 119,
  'Deep House': 122,
  House: 125,
  'Tech House': 127,
  Techno: 131,
});
const NIGHT_COUNT = 42;

/** A working DJ's notebook, invented, that fits the free plan with room to spare. */
export function sampleLibrary(now: number): Sample {
  const random = createRandom(124);
  const { int, pick } = random;

  const balearic = { id: random.id(), name: 'Balearic', ...SAMPLE_STAMP };
  const favourites = FAVOURITES.map(([title, artist, camelotKey, bpm, energy]) => {
    const [genre, mood] = energy > 6 ? ['Tech House', 'Driving'] : ['Deep House', 'Hypnotic'];
    return inventTrack(random, now, { title, artist, camelotKey, bpm, energy, genre, mood });
  });
  const others = OTHER_TITLES.map((title, at) => {
    const [genre, tempo] = pick(GENRES);
    const bpm = tempo + int(-2, 2);
    return inventTrack(random, now, {
      title,
      artist: pick(ARTISTS),
      genre,
      bpm,
      ...(bpm < 119 && { genreId: balearic.id }),
      ...(at % 20 === 19 && {
        camelotKey: undefined,
        location: undefined,
        source: 'manual',
        notes: 'Vinyl only',
      }),
    });
  });
  const track = [...favourites, ...others];
  const titled = (title: string): Track => track.find((each) => each.title === title) as Track;

  const transition = [
    ...FAVOURITE_MATCHES.map(([from, to, ...rest]) => matchOf(titled(from), titled(to), ...rest)),
    ...inventMatches(
      random,
      [titled('Basement Weather'), titled('Émigré'), titled('Halogen'), ...others],
      120,
    ),
  ];
  const dj = inventDj(random, track, transition);
  const nights = Array.from({ length: NIGHT_COUNT }, (_, at) =>
    dj.night(pick(VENUES), now - (5 + at * 17 + int(0, 6)) * DAY_MS, int(8, 32)),
  );

  return {
    track,
    genre: [balearic],
    transition,
    playlist: [
      playlistOf(
        random,
        'Early doors',
        track.filter(({ energy = 0 }) => energy <= 5),
      ),
      playlistOf(
        random,
        'Peak time USB',
        track.filter(({ energy = 0 }) => energy >= 7),
      ),
    ],
    set: [
      dj.set('Friday warm-up', WARM_UP.map(titled), { 'Basement Weather': 'Lights down here' }),
      dj.set('Radio hour, March', dj.run(12)),
      dj.set('Harbour Room closing', dj.run(20)),
    ],
    session: nights.map(({ session }) => session),
    sessionEntry: nights.flatMap(({ entries }) => entries),
  };
}

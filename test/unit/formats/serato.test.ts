import { readFile } from '@/formats/readFile';
import type { Answers } from '@/formats/reading';
import { seratoCsv } from '../../support/exports';
import { fileOf } from '../../support/files';
import { collectionIn, local } from '../../support/reading';

async function nightIn(file: string, answers?: Answers) {
  return (await collectionIn(file, 'history.csv', answers)).histories[0];
}

const timesIn = async (file: string, answers?: Answers) =>
  (await nightIn(file, answers))?.plays.map((play) => play.playedAt);

it('takes the first row for the session, and keeps a track that was on both decks', async () => {
  const file = seratoCsv('4/15/22 9:58:53 PM', ['9:59:00 PM', '9:59:01 PM']);
  const { tracks, histories } = await collectionIn(file.replace('Track 1', 'Track 0'));
  expect(tracks).toEqual(Array(2).fill({ title: 'Track 0', artist: 'Orla', bpm: 124 }));
  expect(histories).toMatchObject([
    {
      name: 'Harbour Room',
      date: local('2022-04-15T21:58:53'),
      plays: [{ track: 0 }, { track: 1 }],
    },
  ]);
});

it.each([
  ['12/31/2022 11:50:00 PM', '11:58:31 PM', '12:03:00 AM'],
  ['12/31/22, 11:50:00\u202fPM', '11:58:31\u202fPM', '12:03:00\u202fAM'],
  ['12/31/2022 23:50', '11:58:31 PM', '12:03 AM'],
  ['31/12/2022 23:50:00', '23:58:31', '00:03:00'],
  ['31/12/22, 11:50:00 p. m.', '11:58:31 p. m.', '12:03:00 a. m.'],
  ['31.12.2022 23:50:00', '23:58:31', '0:03:00'],
  ['31.12.2022, 23.50.00', '23.58.31', '0.03.00'],
  ['31-12-2022 23:50:00', '23:58:31', '00:03:00'],
  ['2022-12-31 23:50:00', '23:58:31', '00:03:00'],
  ['2022/12/31 下午11:50:00', '下午11:58:31', '上午12:03:00'],
  ['2022. 12. 31. 오후 11:50:00', '오후 11:58:31', '오전 12:03:00'],
  ['31-Dec-22 11:50:00 pm', '11:58:31 pm', '12:03:00 am'],
  ['December 31, 2022 at 11:50 PM', '11:58:31 PM', '12:03:00 AM'],
])('goes across midnight from %s', async (start, ...times) => {
  expect(await timesIn(seratoCsv(start, times))).toEqual([
    local('2022-12-31T23:58:31'),
    local('2023-01-01T00:03'),
  ]);
});

it.each([
  ['4/15/22, 11:58:53 PM EDT', '12:02:00 AM EDT', '2022-04-16T04:02:00.000Z'],
  ['8.3.2024, 18.38.31 EET', '18.40.00 EET', '2024-03-08T16:40:00.000Z'],
  ['15/04/22, 21:00:00 GMT+5:30', '21:30:00 GMT+5:30', '2022-04-15T16:00:00.000Z'],
  ['15/04/22, 21:00:00 GMT-3', '21:30:00 GMT-3', '2022-04-16T00:30:00.000Z'],
])('follows the zone named in %s', async (start, time, playedAt) => {
  expect(await timesIn(seratoCsv(start, [time]))).toEqual([playedAt]);
});

it('stays on the same day when the clocks go back', async () => {
  const file = seratoCsv('30.10.2022 02:40:00 CEST', ['02:57:00 CEST', '02:02:00 CET']);
  expect(await timesIn(file)).toEqual(['2022-10-30T00:57:00.000Z', '2022-10-30T01:02:00.000Z']);
});

it('puts rows that were sorted by another column back in played order', async () => {
  const night = await nightIn(seratoCsv('31.12.2022 22:00', ['00:30', '23:00', '01:00', '22:05']));
  expect(night?.plays.map((play) => play.track)).toEqual([3, 1, 0, 2]);
  expect(night?.plays[3]?.playedAt).toBe(local('2023-01-01T01:00'));
});

describe('a date that reads two ways', () => {
  const file = seratoCsv('4/3/2022 21:00', ['21:05']);

  it('is asked about', async () => {
    expect(await readFile(fileOf('history.csv', file))).toEqual({
      kind: 'question',
      question: {
        topic: 'dateOrder',
        text: '4/3/2022',
        dayFirst: local('2022-03-04T12:00'),
        monthFirst: local('2022-04-03T12:00'),
      },
    });
    expect(await timesIn(file, { dateOrder: 'dayFirst' })).toEqual([local('2022-03-04T21:05')]);
    expect(await timesIn(file, { dateOrder: 'monthFirst' })).toEqual([local('2022-04-03T21:05')]);
  });

  it('is settled by an end on the next day', async () => {
    const overnight = seratoCsv('4/3/2022 21:00', ['21:05'], '5/3/2022 02:00');
    expect(await timesIn(overnight)).toEqual([local('2022-03-04T21:05')]);
  });
});

it('knows a night again after a spreadsheet has saved it', async () => {
  const original = await nightIn(seratoCsv('5/15/2022 5:12:09 PM', ['5:12:22 PM']));
  const resaved = await nightIn(seratoCsv('5/15/22 17:12', ['17:12:22']).replaceAll('"', ''));
  expect(resaved?.sourceKey).toBe(original?.sourceKey);
});

it('gives the order alone where there is no start time', async () => {
  const night = await nightIn('name,playtime,deck\n10/27/23,02:57:46,\nKiln,00:13:43,1\n');
  expect(night?.date).toBe(local('2023-10-27T12:00'));
  expect(night?.plays).toEqual([{ track: 0 }]);
});

it('reads the text export, whose columns are counted in characters', async () => {
  const lines = [
    '\uFEFFname           artist    start time            deck',
    '-'.repeat(51),
    'Harbour Room             20.06.2019 16:40:00',
    '-'.repeat(51),
    '🌙 Kiln  (Dub)  Jörn      16:41:00              1',
  ];
  const { tracks, histories } = await collectionIn(lines.join('\r\n'));
  expect(tracks).toEqual([{ title: '🌙 Kiln  (Dub)', artist: 'Jörn' }]);
  expect(histories[0]?.plays).toEqual([{ track: 0, playedAt: local('2019-06-20T16:41') }]);
});

it.each([
  'Title,Playtime\nKiln,6:02\nFerry,5:10\n',
  'Name,Start time\nKiln,2024-01-10 22:00\nFerry,2024-01-10 22:06\n',
])('drops no track from a spreadsheet with like columns: %j', async (file) => {
  expect((await collectionIn(file)).tracks.map((track) => track.title)).toEqual(['Kiln', 'Ferry']);
});

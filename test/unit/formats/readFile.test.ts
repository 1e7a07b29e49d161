import { FileError } from '@/formats/fileError';
import { FILE_LIMITS } from '@/formats/limits';
import { readFile } from '@/formats/readFile';
import { describeFileError } from '@/i18n/fileErrors';
import { fileOf } from '../../support/files';
import { rekordboxXml } from '../../support/libraries';
import { metered, refusalOf, tracksIn } from '../../support/reading';

const library = rekordboxXml({ tracks: [{ title: 'Früh' }], playlists: { Peak: [0] } });

it.each([
  ['', 'empty'],
  ['\uFEFF \r\n', 'empty'],
  ['PK\x03\x04', 'workbook'],
  ['SQLite format 3\0', 'database'],
  ['%PDF-1.7\n', 'unsupported'],
  ['<?xml version="1.0"?><svg/>', 'unsupported'],
  ['<DJ_PLAYLISTS/>', 'noTracks'],
  ['#EXTM3U\n', 'noTracks'],
  [`<NML>${'<NODE>'.repeat(100_000)}`, 'tooDeep'],
])('refuses file %#', async (content, code) => {
  expect(await refusalOf(content)).toMatchObject({ code });
});

it('refuses an oversized file having read only enough to see that it is no audio', async () => {
  const file = metered({ ...fileOf('huge.xml', library), size: FILE_LIMITS.textBytes + 1 });
  await expect(readFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.cost.bytes).toBeLessThan(500_000);
});

describe('XML', () => {
  it('is cut short wherever it ends early', async () => {
    const bytes = Buffer.from(library.trim());
    for (let length = 5; length < bytes.length; length += 1) {
      expect(await refusalOf(bytes.subarray(0, length))).toEqual({ code: 'truncated' });
    }
  });

  it('is refused with the line at which it is damaged', async () => {
    const damaged = library.replace('</COLLECTION>', '</COLLECT>');
    expect(await refusalOf(damaged)).toEqual({ code: 'brokenXml', line: 8 });
    expect(await refusalOf(library.replace('Früh', 'R&B'))).toMatchObject({ code: 'brokenXml' });
  });

  it('is read despite control characters from tags, and a blank first line', async () => {
    const sloppy = `\n${library.replace('Album=""', 'Album="\x01&#x0;&#2;"')}`;
    expect(await tracksIn(sloppy)).toMatchObject([{ title: 'Früh' }]);
  });

  it('expands no entity of its own', async () => {
    const file = library
      .replace('<DJ_', '<!DOCTYPE a [<!ENTITY x "y">]><DJ_')
      .replace('Früh', '&x;');
    expect(await refusalOf(file)).toMatchObject({ code: 'brokenXml' });
  });
});

describe.each([
  ['XML', rekordboxXml({ tracks: Array(1000).fill({ title: 'Kiln' }) })],
  ['CSV', `Title\n${'Kiln\n'.repeat(2000)}`],
  ['M3U', '/Kiln.mp3\n'.repeat(2000)],
])('a slow read of %s', (_, content) => {
  beforeEach(() => {
    let now = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (now += 100));
  });
  afterEach(() => jest.restoreAllMocks());

  it('reports rising progress, and lets other work run', async () => {
    const fractions: number[] = [];
    const painted = jest.fn();
    setTimeout(painted);
    await readFile(fileOf('a', content), { onProgress: (fraction) => fractions.push(fraction) });
    expect(painted).toHaveBeenCalled();
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBeGreaterThan(0.8);
  });

  it('stops when cancelled', async () => {
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction > 0 && controller.abort();
    const reading = readFile(fileOf('a', content), { signal: controller.signal, onProgress });
    await expect(reading).rejects.toMatchObject({ name: 'AbortError' });
  });
});

it('passes on a failure to read the file', async () => {
  const denied = new Error('Permission denied');
  await expect(readFile({ name: 'a', size: 9, read: () => Promise.reject(denied) })).rejects.toBe(
    denied,
  );
});

it.each([
  [new FileError('unsupported'), 'Unsupported file'],
  [new FileError('tooLarge'), 'This file is over 256 MB. Export the library in smaller parts.'],
  [
    new FileError('brokenXml', { line: 1200 }),
    'Line 1,200: The XML is damaged. Export the file again.',
  ],
  [
    new FileError('schema', { field: 'tracks[3].bpm' }),
    'This is not a valid Blendline export. Check tracks[3].bpm.',
  ],
])('puts %s in words', (error, sentence) => {
  expect(describeFileError(error)).toBe(sentence);
});

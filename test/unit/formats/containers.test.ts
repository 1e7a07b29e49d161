import { be, join, le, utf8, zeros } from '../../support/audio/bytes';
import { aiff, aiffChunk, wav, WAV_FORMAT, wavChunk } from '../../support/audio/chunked';
import { id3Of } from '../../support/audio/id3';
import {
  atom,
  data,
  FILE_TYPE,
  freeform,
  itemList,
  m4a,
  mediaTrack,
} from '../../support/audio/m4a';
import { refusalOf, trackIn } from '../../support/reading';

describe('WAV and AIFF', () => {
  const info = wavChunk('LIST', 'INFO', wavChunk('INAM', 'Kiln\0'), wavChunk('IART', utf8('Jörn')));
  const kiln = { title: 'Kiln', artist: 'Jörn', durationSeconds: 3 };

  it('reads INFO, in which IKEY is no key, and no other list', async () => {
    const labels = wavChunk('LIST', 'adtl', wavChunk('INAM', 'Cue 1'));
    const keywords = wavChunk('LIST', 'INFO', wavChunk('IKEY', 'Am'), wavChunk('IBPM', '140'));
    expect(await trackIn(wav([labels, info, keywords]))).toEqual({ ...kiln, bpm: 140 });
  });

  it('trusts ID3 above INFO', async () => {
    const file = wav([info, wavChunk('ID3 ', id3Of({ title: 'Kiln (Dub)' }))]);
    expect(await trackIn(file)).toEqual({ ...kiln, title: 'Kiln (Dub)' });
  });

  it('goes on after an odd chunk that lacks its padding', async () => {
    expect(await trackIn(wav(['junk', le(3), 'odd', info]))).toEqual(kiln);
  });

  it('takes the size of RF64 audio from its own chunk', async () => {
    const sizes = wavChunk('ds64', zeros(8), le(24_000, 8), zeros(12));
    const audio = join('data', le(0xffffffff), zeros(24_000));
    expect(await trackIn(wavChunk('RF64', 'WAVE', sizes, WAV_FORMAT, audio, info))).toEqual(kiln);
  });

  it('measures a recording whose size was never written', async () => {
    const audio = join('data', le(0xffffffff), zeros(24_000));
    expect(await trackIn(wavChunk('RIFF', 'WAVE', WAV_FORMAT, info, audio))).toEqual(kiln);
  });

  it.each(['AIFF', 'AIFC'])('reads the text chunks of %s', async (form) => {
    const file = aiff([aiffChunk('AUTH', utf8('Jörn')), aiffChunk('NAME', 'Kiln')], 3, form);
    expect(await trackIn(file)).toEqual(kiln);
  });
});

describe('M4A', () => {
  const name = atom('©nam', data('Kiln'));
  const movie = join(mediaTrack(3), itemList(name));
  const fragments = join(zeros(4), be(1000), zeros(8), be(2000), zeros(4));

  it.each([
    ['a 64-bit size', [be(1), 'mdat', be(20, 8), zeros(4), atom('moov', movie)]],
    ['a last atom of size 0', [be(0), 'moov', movie]],
    ['a `meta` with no version', [atom('moov', mediaTrack(3), atom('meta', atom('ilst', name)))]],
    [
      'a video track and 64-bit times',
      [atom('moov', mediaTrack(9, 'vide'), mediaTrack(3, 'soun', 1), itemList(name))],
    ],
    [
      'fragments',
      [
        atom('moov', mediaTrack(0), itemList(name)),
        atom('sidx', zeros(8), be(1000), zeros(10), be(2, 2), fragments),
      ],
    ],
  ])('reads a file with %s', async (_, parts) => {
    expect(await trackIn(join(FILE_TYPE, ...parts))).toEqual({ title: 'Kiln', durationSeconds: 3 });
  });

  it('reads numbers, and several values in one item', async () => {
    const artists = atom('©ART', data('Maren'), data('Juno'));
    const file = m4a([artists, atom('tmpo', data([0, 127])), atom('gnre', data([0, 36]))]);
    expect(await trackIn(file)).toMatchObject({ artist: 'Maren, Juno', bpm: 127, genre: 'House' });
  });

  it('prefers the exact BPM, and ignores other programs’ private items', async () => {
    const hidden = freeform('key', 'Am', 'com.mixedinkey.mixedinkey');
    const file = m4a([name, atom('tmpo', data([0, 127])), freeform('BPM', '127.5'), hidden]);
    expect(await trackIn(file)).toEqual({ title: 'Kiln', bpm: 127.5, durationSeconds: 3 });
  });

  it('refuses a photo in the same container', async () => {
    const photo = join(atom('ftyp', 'heic', zeros(4)), atom('meta', zeros(40)));
    expect(await refusalOf(photo)).toEqual({ code: 'unsupported' });
  });
});

import { bpmDelta } from '@/domain/tempo';
import { MINUTE_MS } from '@/domain/time';
import { formatClock, formatDelta, formatKeyName, formatLength } from '@/i18n/format';

it.each([
  [124, 126, '+1.6%'],
  [124, 122.5, '−1.2%'],
  [124, 124, '0.0%'],
  [300, 299.9, '0.0%'],
  [87, 176, '+1.1% ×2'],
  [174, 86, '−1.1% ×½'],
])('shows %d → %d BPM as %s', (from, to, text) => {
  expect(formatDelta(bpmDelta(from, to))).toBe(text);
});

it('shows clocks and lengths', () => {
  expect([-5, 192_900, 3_849_000].map(formatClock)).toEqual(['0:00', '3:12', '1:04:09']);
  expect([37, 59.6, 124].map((minutes) => formatLength(minutes * MINUTE_MS))).toEqual([
    '37 min',
    '1 h 00',
    '2 h 04',
  ]);
});

it('names keys', () => {
  expect([formatKeyName('8A'), formatKeyName('2B')]).toEqual(['A minor', 'F♯ major']);
});

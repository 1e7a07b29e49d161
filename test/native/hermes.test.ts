test('counts read right without the plural rules that Hermes lacks', () => {
  Object.assign(Intl, { PluralRules: undefined });
  const { t } = jest.requireActual('@/i18n');
  expect([0, 1, 1200].map((count) => t('common.tracks', { count }))).toEqual([
    '0 tracks',
    '1 track',
    '1,200 tracks',
  ]);
});

import { en } from './en';
import { selfInstall as enSelfInstall } from './en/selfInstall';
import { fr } from './fr';
import { selfInstall as frSelfInstall } from './fr/selfInstall';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(translation) {
  const entries = flattenTexts(translation).map(([key, text]) => {
    const placeholders = new Set(text.match(/{{.*?}}/g));
    // The English singular can spell out its only count.
    if (key.endsWith('_one')) placeholders.delete('{{count}}');
    return [key, placeholders];
  });
  return Object.fromEntries(entries);
}

test('each French text has the placeholders of its English source', () => {
  expect(getPlaceholdersByKey([fr, frSelfInstall])).toEqual(
    getPlaceholdersByKey([en, enSelfInstall]),
  );
});

test('French punctuation has its no-break spaces', () => {
  const missingSpacePattern = /[^\u00A0]([?!;»]|:\s)|«[^\u00A0]/;

  expect(
    flattenTexts([fr, frSelfInstall]).filter(([, text]) => missingSpacePattern.test(text)),
  ).toEqual([]);
});

test('French plurals work on an engine without Intl.PluralRules', async () => {
  delete Intl.PluralRules;
  const { i18n } = jest.requireActual('.');
  await i18n.changeLanguage('fr-FR');

  const texts = [0, 1, 2].map((count) => i18n.t('reports.photoCount', { count }));

  expect(texts).toEqual(['0 photo', '1 photo', '2 photos']);
});

import {createI18n} from './createI18n';
import {de} from './de';
import {en} from './en';
import {es} from './es';

function listPlaceholders(node, path = '') {
  if (typeof node === 'string') {
    const placeholders = new Set(node.match(/{{\w+/g));
    // A singular form may spell out its count.
    if (path.endsWith('_one')) {
      placeholders.delete('{{count');
    }
    return [...placeholders].map(placeholder => `${path} ${placeholder}`);
  }
  return Object.entries(node).flatMap(([key, child]) =>
    listPlaceholders(child, `${path}.${key}`),
  );
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['German', de],
  ['Spanish', es],
])('has the English placeholders in every %s text', (_, translation) => {
  expect(listPlaceholders(translation).sort()).toEqual(
    listPlaceholders(en).sort(),
  );
});

it.each([
  ['en', 1, '1 saved analysis couldn’t be read'],
  ['en', 2, '2 saved analyses couldn’t be read'],
  ['de', 1, '1 gespeicherte Analyse ist nicht lesbar'],
  ['es', 0, 'No se han podido leer 0 análisis guardados'],
])(
  'selects the %s plural form for %d without Intl.PluralRules',
  (language, count, expectedText) => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });

    expect(createI18n(language).t('home.unreadableAnalyses', {count})).toBe(
      expectedText,
    );
  },
);

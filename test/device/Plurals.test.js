// Hermes has no plural rules, so on a phone i18next falls back to a rule of its own.
delete Intl.PluralRules;

const {t} = require('../../js/locale/Locale');

test.each([
  [1, '1 record'],
  [2, '2 records'],
  [2904, '2,904 records'],
])('a count of %d reads "%s" with only the Intl that a phone has', (count, text) => {
  expect(t('common.records', {count})).toBe(text);
});

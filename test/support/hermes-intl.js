// Hermes implements only Collator, DateTimeFormat and NumberFormat. Deleting the other constructors
// makes a test fail when the app or one of its libraries depends on them.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
]) {
  delete Intl[name];
}

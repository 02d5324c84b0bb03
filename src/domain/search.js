const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
// Unicode decomposition leaves these characters unchanged.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACEMENT_PATTERN = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

/** Returns `text` in lowercase and without accents. */
export function normalizeText(text) {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowercaseText)) {
    return lowercaseText;
  }
  return lowercaseText
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(REPLACEMENT_PATTERN, character => REPLACEMENTS[character]);
}

/** Indexes `records` by the array of texts that `getTexts(record)` returns; null texts are ignored. */
export function createSearchIndex(records, getTexts) {
  return {
    records,
    texts: records.map(record => normalizeText(getTexts(record).join(' '))),
  };
}

/** Returns the records of `index` that contain every word of `query`, ignoring case and accents. */
export function searchRecords(index, query) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return index.records;
  }
  return index.records.filter((_, recordIndex) =>
    words.every(word => index.texts[recordIndex].includes(word)),
  );
}

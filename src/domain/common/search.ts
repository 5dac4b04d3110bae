const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Characters that Unicode decomposition does not reduce to ASCII. */
const ASCII_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};

/** Avoids repeated calls of `normalize`, which are slow. */
const baseTextByCharacter = new Map<string, string>();

function removeAccents(character: string): string {
  let baseText = baseTextByCharacter.get(character);
  if (baseText === undefined) {
    baseText = character.normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
    baseTextByCharacter.set(character, baseText);
  }
  return ASCII_REPLACEMENTS[baseText] ?? baseText;
}

/** Joins `fields` in lower case without accents. Cache the result per record with `memoizeByReference`. */
export function createSearchText(...fields: (string | undefined)[]): string {
  return fields
    .join(' ')
    .toLowerCase()
    .replace(NON_ASCII_PATTERN, removeAccents);
}

function getSearchTerms(query: string): string[] {
  return createSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns the records whose search text contains every word of `query`. */
export function searchRecords<T>(
  records: readonly T[],
  query: string,
  getSearchText: (record: T) => string,
): readonly T[] {
  return getSearchTerms(query).reduce(
    (matches, term) =>
      matches.filter(record => getSearchText(record).includes(term)),
    records,
  );
}

import { createSearchText } from '../common/search';
import type { Client } from '../entities/client';

const WORD_SEPARATOR_PATTERN = /[\s.,:;!?()/&+'"“”–—-]+/;
const LATIN_WORD_PATTERN = /^[a-z]+$/;

function getWords(text: string): string[] {
  return createSearchText(text)
    .split(WORD_SEPARATOR_PATTERN)
    .filter(word => word.length > 1);
}

/** Matches a possessive too. Other scripts may not separate words, so there any substring counts. */
function matchesNamePart(word: string, namePart: string): boolean {
  return LATIN_WORD_PATTERN.test(word)
    ? word === namePart || word === `${namePart}s`
    : word.includes(namePart);
}

export function containsClientName(text: string, client: Client): boolean {
  const nameParts = getWords(client.name);
  return getWords(text).some(word =>
    nameParts.some(part => matchesNamePart(word, part)),
  );
}

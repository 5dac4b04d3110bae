import { memoizeByReference } from '../common/memoizeByReference';
import { createSearchText, searchRecords } from '../common/search';
import type { Article } from '../entities/aftercareContent';

const getSearchText = memoizeByReference(
  ({ title, topic, body, sections, sourceName }: Article) =>
    createSearchText(
      title,
      topic,
      body,
      sourceName,
      ...sections.flatMap(({ heading, text, items = [] }) => [
        heading,
        text,
        ...items,
      ]),
    ),
);

/** Searches the whole text. Articles whose title matches come first. */
export function searchArticles(
  articles: readonly Article[],
  query: string,
): Article[] {
  const titleMatches = searchRecords(articles, query, ({ title }) =>
    createSearchText(title),
  );
  const textMatches = searchRecords(articles, query, getSearchText);
  return [...new Set([...titleMatches, ...textMatches])];
}

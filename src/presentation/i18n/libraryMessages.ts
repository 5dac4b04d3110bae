export const libraryMessages = {
  title: 'Library',
  search: 'Search the library',
  searchField: 'Search articles',
  formatSourceLine: (name: string, year?: number): string =>
    `${name}, ${year ?? 'undated'}`,
  formatLeadSource: (sourceLine: string): string => `Source: ${sourceLine}`,
  formatReviewDate: (date: string): string => `Last reviewed ${date}`,
  sourcesSection: 'Sources',
  allSourcesSection: 'All sources',
  disclaimer:
    'This is general guidance, not medical advice. Follow your artist’s instructions, and see a doctor if you are worried.',
  review: {
    title: 'What “last reviewed” means',
    message:
      'It is the day the text was checked against its sources. It is not a review by a clinician.',
  },
  method:
    'The articles paraphrase health authorities, hospitals and dermatologists. An AI model wrote them from stored copies of the pages below, most of them excerpts, so a live page may be newer. Where sources disagree, Stipple gives the more cautious advice or defers to your artist.',
};

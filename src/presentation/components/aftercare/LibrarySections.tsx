import { memo, type ReactNode } from 'react';
import { ARTICLES } from '../../../data/content/library';
import { libraryMessages } from '../../i18n/libraryMessages';
import { joinDetails } from '../../i18n/textFormats';
import { Section } from '../common/Section';
import { ArticleRows } from './ArticleRows';

const TOPICS = [...new Set(ARTICLES.map(article => article.topic))];

export const LibrarySections = memo(
  (): ReactNode =>
    TOPICS.map(topic => (
      <Section key={topic} title={joinDetails(libraryMessages.title, topic)}>
        <ArticleRows
          articles={ARTICLES.filter(article => article.topic === topic)}
        />
      </Section>
    )),
);

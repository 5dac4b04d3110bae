import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ARTICLES, SOURCES } from '../../../data/content/library';
import { getById } from '../../../domain/common/records';
import { ArticleSectionView } from '../../components/aftercare/ArticleSectionView';
import { SourceRows } from '../../components/aftercare/SourceRows';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FieldMessage } from '../../components/common/FieldMessage';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { formatDateWithYear } from '../../i18n/dateFormats';
import { libraryMessages } from '../../i18n/libraryMessages';
import { settingsMessages } from '../../i18n/settingsMessages';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export const ArticleScreen = ({
  navigation,
  route,
}: ScreenProps<'Article'>): ReactNode => {
  const article = getById(ARTICLES, route.params.articleId);
  const sourceLine = libraryMessages.formatSourceLine(
    article.sourceName,
    article.sourceYear,
  );
  const reviewDate = formatDateWithYear(article.reviewedAt, 'medium');

  return (
    <Screen title={libraryMessages.title}>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <AppText variant="sectionLabel" color="accent">
            {article.topic}
          </AppText>
          <AppText role="heading" variant="screenTitle">
            {article.title}
          </AppText>
          <View>
            <AppText variant="metadata" color="textSecondary">
              {libraryMessages.formatLeadSource(sourceLine)}
            </AppText>
            <AppText variant="metadata" color="textSecondary">
              {libraryMessages.formatReviewDate(reviewDate)}
            </AppText>
          </View>
        </View>
        <AppText variant="article">{article.body}</AppText>
        {article.sections.map(section => (
          <ArticleSectionView key={section.heading} section={section} />
        ))}
        <FieldMessage text={libraryMessages.disclaimer} />
        <Section title={libraryMessages.sourcesSection}>
          <SourceRows
            sources={article.sourceIds.map(id => getById(SOURCES, id))}
          />
          <Button
            label={settingsMessages.sources.title}
            variant="text"
            onPress={() => navigation.navigate('Sources')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.fieldGap },
  heading: { gap: 6 },
});

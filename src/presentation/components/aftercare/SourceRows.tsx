import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Source } from '../../../domain/entities/aftercareContent';
import { libraryMessages } from '../../i18n/libraryMessages';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { RowGroup } from '../common/RowGroup';

interface SourceRowsProps {
  sources: readonly Source[];
}

export const SourceRows = ({ sources }: SourceRowsProps): ReactNode => (
  <RowGroup>
    {sources.map(({ id, organisation, year, title, qualification, url }) => (
      <View key={id} style={styles.row}>
        <AppText variant="rowTitle">
          {libraryMessages.formatSourceLine(organisation, year)}
        </AppText>
        {title !== undefined && <AppText variant="metadata">{title}</AppText>}
        {qualification !== undefined && (
          <AppText variant="metadata" color="textSecondary">
            {qualification}
          </AppText>
        )}
        {url !== undefined && (
          <AppText selectable variant="metadata" color="textPlaceholder">
            {url}
          </AppText>
        )}
      </View>
    ))}
  </RowGroup>
);

const styles = StyleSheet.create({
  row: { gap: 3, padding: spacing.cardPadding },
});

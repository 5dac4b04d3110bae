import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Idea } from '../../../domain/entities/idea';
import { preventUnitWrapping } from '../../i18n/ideaFormats';
import { ideaMessages } from '../../i18n/ideaMessages';
import { placementMessages } from '../../i18n/placementMessages';
import { formatSize, sizeMessages } from '../../i18n/sizeMessages';
import { styleMessages } from '../../i18n/styleMessages';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { StatisticRow } from '../common/StatisticRow';
import { IdeaStatusChip } from './IdeaStatusChip';

interface IdeaSummaryProps {
  idea: Idea;
}

export const IdeaSummary = ({ idea }: IdeaSummaryProps): ReactNode => {
  const { title, status, placement, sizeCm, style, description } = idea;
  const { notSet } = ideaMessages.detail;
  const statistics = [
    { label: placementMessages.label, value: placement ?? notSet },
    {
      label: sizeMessages.label,
      value: sizeCm ? preventUnitWrapping(formatSize(sizeCm)) : notSet,
    },
    { label: styleMessages.label, value: style ?? notSet },
  ];
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="screenTitle" style={styles.title}>
          {title}
        </AppText>
        <IdeaStatusChip status={status} />
      </View>
      <Card hasPadding={false}>
        <StatisticRow statistics={statistics} valueVariant="rowTitle" />
      </Card>
      {description !== undefined && <AppText selectable>{description}</AppText>}
    </>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.controlGap,
  },
  title: { maxWidth: '100%' },
});

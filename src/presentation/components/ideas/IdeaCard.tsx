import { useNavigation } from '@react-navigation/native';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { Idea } from '../../../domain/entities/idea';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { formatPlacementAndSize } from '../../i18n/ideaFormats';
import { ideaMessages } from '../../i18n/ideaMessages';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { IdeaCover } from './IdeaCover';
import { IdeaStatusChip } from './IdeaStatusChip';
import type { ReorderControls } from './ReorderableList';

const MAX_COVER_SIZE = 108;
const COVER_WIDTH_RATIO = 0.27;

interface IdeaCardProps {
  idea: Idea;
  /** Absent in search results, which cannot be reordered. */
  controls?: ReorderControls;
}

export const IdeaCard = memo(({ idea, controls }: IdeaCardProps): ReactNode => {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { id, title, status } = idea;
  const details = [formatPlacementAndSize(idea), idea.style].filter(Boolean);

  return (
    <Card
      tone={controls?.isDragging ? 'accent' : 'neutral'}
      hasPadding={false}
      style={styles.card}
    >
      <Touchable
        label={[title, ...details, ideaMessages.statuses[status]].join(', ')}
        {...controls?.touchableProps}
        onPress={() => navigation.navigate('IdeaDetail', { ideaId: id })}
        style={[
          styles.summary,
          !hasLargeText && styles.row,
          controls && styles.besideHandle,
        ]}
      >
        <IdeaCover
          ideaId={id}
          size={Math.min(MAX_COVER_SIZE, width * COVER_WIDTH_RATIO)}
        />
        <View style={styles.texts}>
          <AppText variant="headerTitle" numberOfLines={2}>
            {title}
          </AppText>
          {details.length > 0 && (
            <AppText variant="metadata" color="textSecondary">
              {details.join('\n')}
            </AppText>
          )}
          <View style={styles.status}>
            <IdeaStatusChip status={status} />
          </View>
        </View>
      </Touchable>
      {controls && (
        <Touchable
          aria-hidden
          label={ideaMessages.order.formatHandle(title)}
          onPressIn={controls.startDrag}
          style={styles.handle}
        >
          <Icon icon={GripVertical} color="textSecondary" />
        </Touchable>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // A margin, because the drag offsets do not include a list's `gap`.
  card: { flexDirection: 'row', marginBottom: spacing.cardGap },
  summary: { flex: 1, gap: spacing.cardGap, padding: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  besideHandle: { paddingRight: 0 },
  texts: { flexShrink: 1, gap: 4 },
  status: { alignItems: 'flex-start', paddingTop: 4 },
  handle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

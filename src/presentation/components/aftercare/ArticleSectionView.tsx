import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ArticleSection } from '../../../domain/entities/aftercareContent';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { BulletList } from './BulletList';

interface ArticleSectionViewProps {
  section: ArticleSection;
}

export const ArticleSectionView = ({
  section,
}: ArticleSectionViewProps): ReactNode => {
  const { heading, text, items, isUrgent } = section;
  const content = (
    <>
      {text !== undefined && <AppText variant="article">{text}</AppText>}
      {items && (
        <BulletList
          items={items}
          variant="article"
          bulletColor={isUrgent ? 'error' : 'accent'}
        />
      )}
    </>
  );

  return isUrgent ? (
    <Card tone="error" style={styles.section}>
      <View style={styles.urgentHeading}>
        <Icon icon={TriangleAlert} color="error" />
        <AppText
          role="heading"
          variant="headerTitle"
          color="error"
          style={styles.urgentTitle}
        >
          {heading}
        </AppText>
      </View>
      {content}
    </Card>
  ) : (
    <View style={styles.section}>
      <AppText role="heading" variant="headline">
        {heading}
      </AppText>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.controlGap },
  urgentHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.controlGap,
  },
  urgentTitle: { flex: 1 },
});

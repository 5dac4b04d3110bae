import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WARNING_SIGNS_ARTICLE_ID } from '../../../data/content/library';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const SafetyNote = (): ReactNode => {
  const navigation = useNavigation();
  return (
    <Card hasPadding={false}>
      <Touchable
        label={aftercareMessages.safetyNote}
        accessibilityHint={aftercareMessages.safetyNoteHint}
        onPress={() =>
          navigation.navigate('Article', {
            articleId: WARNING_SIGNS_ARTICLE_ID,
          })
        }
        style={styles.note}
      >
        <Icon icon={ShieldPlus} />
        <AppText variant="metadata" style={styles.text}>
          {aftercareMessages.safetyNote}
        </AppText>
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Touchable>
    </Card>
  );
};

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    padding: spacing.cardPadding,
  },
  text: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { IdeaRow } from '../../components/ideas/IdeaRow';
import { IdeaSearch } from '../../components/ideas/IdeaSearch';
import { createPickerResultAction } from '../../hooks/usePickerResult';
import { useSearch } from '../../hooks/useSearch';
import { ideaMessages } from '../../i18n/ideaMessages';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

/** Chooses the idea of the appointment editor beneath it. */
export const IdeaPickerScreen = ({
  navigation,
  route,
}: ScreenProps<'IdeaPicker'>): ReactNode => {
  const search = useSearch();
  const handlePick = (ideaId: string): void =>
    navigation.dispatch(
      createPickerResultAction('AppointmentEditor', 'idea', ideaId),
    );

  return (
    <Screen title={ideaMessages.link.choose}>
      <IdeaSearch
        search={search}
        renderIdea={idea => (
          <Card hasPadding={false} style={styles.card}>
            <IdeaRow
              idea={idea}
              isSelected={idea.id === route.params.selectedIdeaId}
              onPress={() => handlePick(idea.id)}
            />
          </Card>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: spacing.controlGap },
});

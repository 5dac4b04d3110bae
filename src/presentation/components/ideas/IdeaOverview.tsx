import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAgenda } from '../../../domain/appointments/agenda';
import type { Idea } from '../../../domain/entities/idea';
import {
  getIdeaAppointments,
  getMissingDetails,
} from '../../../domain/ideas/ideaQueries';
import { useIdeaCommands } from '../../hooks/useIdeaCommands';
import { useIdeaReferences } from '../../hooks/useIdeaReferences';
import { ideaMessages } from '../../i18n/ideaMessages';
import { useAppState } from '../../store/storeContext';
import { spacing } from '../../theme';
import { AgendaList } from '../appointments/AgendaList';
import { AppText } from '../common/AppText';
import { contentStyles } from '../common/ScrollContent';
import { IdeaReferences } from './IdeaReferences';
import { IdeaSummary } from './IdeaSummary';
import { MissingDetailsBanner } from './MissingDetailsBanner';

interface IdeaOverviewProps {
  idea: Idea;
}

/** The idea's references and details, followed by its appointments. */
export const IdeaOverview = ({ idea }: IdeaOverviewProps): ReactNode => {
  const { editIdea } = useIdeaCommands(idea);
  const references = useIdeaReferences(idea.id);
  const now = useAppState(state => state.now);
  const appointments = useAppState(state =>
    getIdeaAppointments(state.data.appointments, idea.id),
  );
  const agenda = useMemo(
    () => getAgenda(appointments, now),
    [appointments, now],
  );

  const header = (
    <View style={contentStyles.spaced}>
      <IdeaReferences ideaId={idea.id} references={references} />
      <IdeaSummary idea={idea} />
      <MissingDetailsBanner
        details={getMissingDetails(idea, references.length)}
        onEdit={editIdea}
      />
      {agenda.length > 0 && (
        <AppText role="heading" variant="headerTitle" style={styles.heading}>
          {ideaMessages.detail.sessions}
        </AppText>
      )}
    </View>
  );
  return <AgendaList appointments={agenda} ListHeaderComponent={header} />;
};

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.controlGap },
});

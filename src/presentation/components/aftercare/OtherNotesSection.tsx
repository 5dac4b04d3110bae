import type { ReactNode } from 'react';
import type { PlanDay } from '../../../domain/aftercare/planDays';
import { usePlanCommands } from '../../hooks/usePlanCommands';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { formatDate } from '../../i18n/dateFormats';
import { planMessages } from '../../i18n/planMessages';
import { joinDetails } from '../../i18n/textFormats';
import { CardRow } from '../common/CardRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

interface OtherNotesSectionProps {
  planId: string;
  days: readonly PlanDay[];
}

export const OtherNotesSection = ({
  planId,
  days,
}: OtherNotesSectionProps): ReactNode => {
  const { editNote } = usePlanCommands(planId);
  const daysWithNote = days.filter(day => day.note !== undefined);
  return (
    daysWithNote.length > 0 && (
      <Section title={planMessages.detail.otherNotes}>
        <RowGroup>
          {daysWithNote.map(({ dayIndex, date, note }) => (
            <CardRow
              key={date}
              title={joinDetails(
                aftercareMessages.formatDay(dayIndex),
                formatDate(date, 'medium'),
              )}
              subtitle={note}
              subtitleLineCount={3}
              onPress={() => editNote(date)}
            />
          ))}
        </RowGroup>
      </Section>
    )
  );
};

import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { getNearestDay } from '../../../domain/aftercare/planDays';
import { getStage } from '../../../domain/aftercare/templateQueries';
import { DaySection } from '../../components/aftercare/DaySection';
import { DayStrip } from '../../components/aftercare/DayStrip';
import { HealedPhotoRows } from '../../components/aftercare/HealedPhotoRows';
import { InstructionsCard } from '../../components/aftercare/InstructionsCard';
import { OtherNotesSection } from '../../components/aftercare/OtherNotesSection';
import { PlanCard } from '../../components/aftercare/PlanCard';
import { PlanMenu } from '../../components/aftercare/PlanMenu';
import { PlanOptionsSection } from '../../components/aftercare/PlanOptionsSection';
import { SafetyNote } from '../../components/aftercare/SafetyNote';
import { StageSection } from '../../components/aftercare/StageSection';
import { Button } from '../../components/common/Button';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { usePlanCommands } from '../../hooks/usePlanCommands';
import { usePlanOverview } from '../../hooks/usePlanOverview';
import { planMessages } from '../../i18n/planMessages';
import type { ScreenProps } from '../../navigation/routes';

export const PlanDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'PlanDetail'>): ReactNode => {
  const overview = usePlanOverview(route.params.planId);
  const { resumePlan, sendInstructions } = usePlanCommands(route.params.planId);
  const messages = planMessages.detail;
  if (!overview) {
    return <MissingRecordScreen title={messages.title} />;
  }

  const { plan, piece, template, days, currentDay, isForClient } = overview;
  const selectedDay = getNearestDay(days, route.params.date ?? currentDay.date);
  const footer =
    plan.state === 'archived' ? (
      <Button label={messages.resume} onPress={resumePlan} />
    ) : (
      isForClient && (
        <Button label={messages.send} icon={Send} onPress={sendInstructions} />
      )
    );

  return (
    <Screen
      title={messages.title}
      headerActions={<PlanMenu overview={overview} />}
      footer={footer}
    >
      {/* The key scrolls back to the card when the plan or its state changes. */}
      <ScrollContent key={`${plan.id}/${plan.state}`}>
        <PlanCard overview={overview} />
        {overview.phase === 'finished' && <HealedPhotoRows piece={piece} />}
        <InstructionsCard overview={overview} />
        <DayStrip
          overview={overview}
          selectedDay={selectedDay}
          onSelect={date => navigation.setParams({ date })}
        />
        <DaySection overview={overview} day={selectedDay} />
        <StageSection stage={getStage(template, selectedDay.dayIndex)} />
        {!isForClient && <SafetyNote />}
        <OtherNotesSection
          planId={plan.id}
          days={days.filter(day => day !== selectedDay)}
        />
        <PlanOptionsSection overview={overview} />
      </ScrollContent>
    </Screen>
  );
};

import { useState, type ReactNode } from 'react';
import {
  DEFAULT_TEMPLATE_ID,
  TEMPLATES,
} from '../../../data/content/templates';
import {
  createPlanDraft,
  type PlanPrefill,
} from '../../../domain/aftercare/newPlanDraft';
import type { PlanDraft } from '../../../domain/aftercare/startPlan';
import { createId } from '../../../domain/common/createId';
import { getById } from '../../../domain/common/records';
import { PlanOptionFields } from '../../components/aftercare/PlanOptionFields';
import { PlanPieceFields } from '../../components/aftercare/PlanPieceFields';
import { PlanScheduleFields } from '../../components/aftercare/PlanScheduleFields';
import { EditorScreen } from '../../components/common/EditorScreen';
import { PLAN_DRAFT_SCHEMA } from '../../forms/planForm';
import { useEditorForm } from '../../hooks/useEditorForm';
import { aftercareMessages } from '../../i18n/aftercareMessages';
import { planMessages } from '../../i18n/planMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createAftercareActions } from '../../store/aftercareActions';
import { useActions, useAppState } from '../../store/storeContext';

export const StartPlanScreen = ({
  navigation,
  route,
}: ScreenProps<'StartPlan'>): ReactNode => {
  const data = useAppState(state => state.data);
  const today = useAppState(state => state.today);
  const { startPlan } = useActions(createAftercareActions);
  const [planId] = useState(createId);
  const createDraft = (prefill: PlanPrefill): PlanDraft =>
    createPlanDraft(
      data,
      getById(TEMPLATES, DEFAULT_TEMPLATE_ID),
      prefill,
      today,
    );

  const handleSaved = ({ clientId }: PlanDraft): void => {
    if (clientId === undefined) {
      navigation.popTo('Home', { screen: 'Aftercare' });
    } else {
      navigation.replace('PlanDetail', { planId });
    }
  };

  const form = useEditorForm({
    initialValues: createDraft(route.params),
    schema: PLAN_DRAFT_SCHEMA,
    onSave: draft => startPlan(planId, draft),
    onSaved: handleSaved,
    savedNotice: planMessages.editor.started,
  });

  const handlePrefillChange = (prefill: PlanPrefill): void => {
    const draft = createDraft({
      ...prefill,
      appointmentId: route.params.appointmentId,
    });
    const { templateId, reminderTime, artistInstructions } = form.values;
    form.setFields({
      ...draft,
      templateId,
      reminderTime,
      artistInstructions: artistInstructions || draft.artistInstructions,
    });
  };

  return (
    <EditorScreen
      title={aftercareMessages.start}
      form={form}
      submitLabel={planMessages.editor.start}
    >
      <PlanPieceFields
        form={form}
        isFromAppointment={route.params.appointmentId !== undefined}
        onPrefillChange={handlePrefillChange}
      />
      <PlanScheduleFields form={form} />
      <PlanOptionFields
        form={form}
        isForClient={form.values.clientId !== undefined}
      />
    </EditorScreen>
  );
};

import type { ReactNode } from 'react';
import { isClientPlan } from '../../../domain/aftercare/planQueries';
import type { PlanOptions } from '../../../domain/aftercare/planRecords';
import { findById } from '../../../domain/common/records';
import type { AftercarePlan } from '../../../domain/entities/aftercare';
import { PlanOptionFields } from '../../components/aftercare/PlanOptionFields';
import { EditorScreen } from '../../components/common/EditorScreen';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { PLAN_OPTIONS_SCHEMA } from '../../forms/planForm';
import { useEditorForm } from '../../hooks/useEditorForm';
import { planMessages } from '../../i18n/planMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createAftercareActions } from '../../store/aftercareActions';
import { useActions, useAppState } from '../../store/storeContext';

const PlanEditor = ({ plan }: { plan: AftercarePlan }): ReactNode => {
  const isForClient = useAppState(state =>
    isClientPlan(plan, state.data.pieces),
  );
  const { editPlan } = useActions(createAftercareActions);
  const { reminderTime, artistInstructions, dressingDayCount } = plan;
  const form = useEditorForm<PlanOptions, PlanOptions>({
    initialValues: { reminderTime, artistInstructions, dressingDayCount },
    schema: PLAN_OPTIONS_SCHEMA,
    onSave: options => editPlan(plan.id, options),
  });

  return (
    <EditorScreen title={planMessages.editor.editTitle} form={form}>
      <PlanOptionFields form={form} isForClient={isForClient} />
    </EditorScreen>
  );
};

export const PlanEditorScreen = ({
  route,
}: ScreenProps<'PlanEditor'>): ReactNode => {
  const plan = useAppState(state =>
    findById(state.data.plans, route.params.planId),
  );
  return plan ? (
    <PlanEditor plan={plan} />
  ) : (
    <MissingRecordScreen title={planMessages.editor.editTitle} />
  );
};

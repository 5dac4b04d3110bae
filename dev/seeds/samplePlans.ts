import {
  DEFAULT_TEMPLATE_ID,
  TEMPLATES,
} from '../../src/data/content/templates';
import { getPlanDays } from '../../src/domain/aftercare/planDays';
import { groupPlans } from '../../src/domain/aftercare/planGroups';
import { archivePlan, editPlan } from '../../src/domain/aftercare/planRecords';
import {
  saveDayNote,
  setStepsDoneAt,
} from '../../src/domain/aftercare/stepLogs';
import { findNextAppointment } from '../../src/domain/appointments/agenda';
import { putAppointment } from '../../src/domain/appointments/appointmentRecords';
import { createId } from '../../src/domain/common/createId';
import { getById } from '../../src/domain/common/records';
import {
  DEFAULT_REMINDER_TIME,
  type AftercarePlan,
} from '../../src/domain/entities/aftercare';
import type { AppData } from '../../src/domain/entities/appData';
import type { TattooPiece } from '../../src/domain/entities/gallery';
import { systemClock } from '../../src/infrastructure/systemClock';
import { getRelativeDate } from './sampleRecords';

function createSamplePlan(piece: TattooPiece): AftercarePlan {
  return {
    id: createId(),
    pieceId: piece.id,
    appointmentId: piece.appointmentId,
    templateId: DEFAULT_TEMPLATE_ID,
    startDate: piece.sessionDate ?? getRelativeDate(0),
    reminderTime: DEFAULT_REMINDER_TIME,
    state: 'active',
    dressingDayCount: piece.clientId === undefined ? undefined : 3,
  };
}

/** Archives a plan older than a year. Otherwise checks the past steps and today's first one. */
function addOwnProgress(data: AppData, plan: AftercarePlan): AppData {
  if (plan.startDate < getRelativeDate(-365)) {
    return archivePlan(data, plan.id);
  }
  const today = getRelativeDate(0);
  const doneSteps = getPlanDays(plan, getById(TEMPLATES, plan.templateId), [])
    .filter(({ date }) => date <= today)
    .flatMap(({ date, steps }) => (date === today ? steps.slice(0, 1) : steps));
  return setStepsDoneAt(
    data,
    TEMPLATES,
    plan.id,
    doneSteps,
    systemClock.getNow(),
  );
}

function addTexts(data: AppData, plan: AftercarePlan): AppData {
  const dataWithInstructions = editPlan(data, TEMPLATES, plan.id, {
    reminderTime: plan.reminderTime,
    artistInstructions: 'A thin layer of balm, and no gym for a week.',
  });
  return saveDayNote(
    dataWithInstructions,
    plan.id,
    plan.startDate,
    'A little swollen around the shading by the evening.',
  );
}

function addPreparation(data: AppData): AppData {
  const appointment = findNextAppointment(
    data.appointments,
    systemClock.getNow(),
  );
  return appointment && data.settings.role === 'client'
    ? putAppointment(data, {
        ...appointment,
        completedPreparationKeys: ['design', 'health'],
      })
    : data;
}

/** Gives every piece a plan, and a client's next session two completed preparation items. */
export function addSamplePlans(data: AppData): AppData {
  const dataWithPlans = {
    ...addPreparation(data),
    plans: data.pieces.map(createSamplePlan),
  };
  const { ownPlans, clientPlans } = groupPlans(
    dataWithPlans,
    TEMPLATES,
    getRelativeDate(0),
  );
  const dataWithProgress = ownPlans.reduce<AppData>(
    addOwnProgress,
    dataWithPlans,
  );
  const latestPlan = ownPlans[0] ?? clientPlans[0];
  return latestPlan ? addTexts(dataWithProgress, latestPlan) : dataWithProgress;
}

import { TEMPLATES } from '../src/data/content/templates';
import { getPlanDays } from '../src/domain/aftercare/planDays';
import { setStepsDoneAt } from '../src/domain/aftercare/stepLogs';
import {
  NOW,
  createAppData,
  createClient,
  createPiece,
  createPlan,
} from './factories';

export const STANDARD_TEMPLATE = TEMPLATES[0];

/** The plan `plan` for the piece `piece`, from 1 to 29 March 2027 by default. */
export function createOwnPlanData(planFields = {}) {
  return createAppData({
    pieces: [createPiece({ id: 'piece' })],
    plans: [createPlan({ id: 'plan', pieceId: 'piece', ...planFields })],
  });
}

/** Like `createOwnPlanData`, on an artist's phone and for the client `client`. */
export function createClientPlanData(planFields = {}, settings = {}) {
  return createAppData({
    ...createOwnPlanData(planFields),
    settings: { role: 'artist', ...settings },
    clients: [createClient({ id: 'client' })],
    pieces: [createPiece({ id: 'piece', clientId: 'client' })],
  });
}

export function getFirstPlanDays(data) {
  return getPlanDays(data.plans[0], STANDARD_TEMPLATE, data.stepLogs);
}

export function checkSteps(data, steps) {
  return setStepsDoneAt(data, TEMPLATES, 'plan', steps, NOW);
}

export function checkAllSteps(data) {
  return checkSteps(
    data,
    getFirstPlanDays(data).flatMap(day => day.steps),
  );
}

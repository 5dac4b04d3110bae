import {
  DEFAULT_TEMPLATE_ID,
  TEMPLATES,
} from '../../src/data/content/templates';
import { createPlanDraft } from '../../src/domain/aftercare/newPlanDraft';
import { getPlanDays } from '../../src/domain/aftercare/planDays';
import { createAppointmentFile } from '../../src/domain/appointmentFiles/appointmentFile';
import { createId } from '../../src/domain/common/createId';
import { addMinutes } from '../../src/domain/common/dates';
import { getById } from '../../src/domain/common/records';
import { APPOINTMENT_STATUSES } from '../../src/domain/entities/appointment';
import { createAftercareActions } from '../../src/presentation/store/aftercareActions';
import { createAppointmentActions } from '../../src/presentation/store/appointmentActions';
import { createAppointmentFileActions } from '../../src/presentation/store/appointmentFileActions';
import { createBackupActions } from '../../src/presentation/store/backupActions';
import { createClientActions } from '../../src/presentation/store/clientActions';
import { createGalleryActions } from '../../src/presentation/store/galleryActions';
import { createIdeaActions } from '../../src/presentation/store/ideaActions';
import { createLifecycleActions } from '../../src/presentation/store/lifecycleActions';
import { createSettingsActions } from '../../src/presentation/store/settingsActions';
import { createPhoto, createReferenceImage } from '../factories';

const TEMPLATE = getById(TEMPLATES, DEFAULT_TEMPLATE_ID);

function listAppointmentActions(store, random) {
  const { data, now } = store.state.getState();
  const actions = createAppointmentActions(store);
  const appointment = random.pickItem(data.appointments);
  const pickOptionalId = records =>
    random.pickItem([...records, undefined])?.id;
  const draft = {
    title: random.pickItem(['Fern', 'Koi for Ada']),
    startAt: addMinutes(now, 30 * (1 + random.getInteger(500))),
    durationMin: 120,
    reminderOffsetsMin: random.pickItem([[], [1440, 60], [10080, 180, 60]]),
    clientId: pickOptionalId(data.clients),
    ideaId: pickOptionalId(data.ideas),
    pieceId: pickOptionalId(data.pieces),
  };
  const createAppointment = () => actions.saveAppointment(createId(), draft);
  if (!appointment) {
    return [createAppointment];
  }

  const { id } = appointment;
  const file = {
    ...createAppointmentFile(appointment, data.settings),
    startAt: draft.startAt,
    status: random.pickItem(APPOINTMENT_STATUSES),
  };
  return [
    createAppointment,
    () => actions.saveAppointment(id, draft),
    ...['done', 'cancelled', 'no_show'].map(
      status => () => actions.closeAppointment(id, { status }),
    ),
    () => actions.reopenAppointment(id),
    () => actions.deleteAppointment(id),
    () =>
      createAppointmentFileActions(store).importAppointmentFile(
        file,
        createId(),
      ),
  ];
}

function listClientActions(store, random) {
  const actions = createClientActions(store);
  const client = random.pickItem(store.state.getState().data.clients);
  return [
    () => actions.saveClient(createId(), { name: 'Ada' }),
    client && (() => actions.saveClient(client.id, { name: 'Grace' })),
    client &&
      (() =>
        actions.deleteClient(client.id, random.pickItem(['unlink', 'delete']))),
  ];
}

function listImageActions(store, random) {
  const { data } = store.state.getState();
  const { saveIdea, deleteIdea } = createIdeaActions(store);
  const { savePiece, deletePiece } = createGalleryActions(store);
  const idea = random.pickItem(data.ideas);
  const piece = random.pickItem(data.pieces);
  return [
    () =>
      saveIdea(createId(), {
        title: 'Moon',
        references: [createReferenceImage({})],
      }),
    () => savePiece(createId(), { title: 'Moon' }, [createPhoto({})]),
    idea && (() => deleteIdea(idea.id)),
    piece &&
      (() =>
        savePiece(
          piece.id,
          { title: 'Moon', clientId: random.pickItem(data.clients)?.id },
          [],
        )),
    piece && (() => deletePiece(piece.id)),
  ];
}

function listPlanActions(store, random) {
  const { data, today } = store.state.getState();
  const actions = createAftercareActions(store);
  const plan = random.pickItem(data.plans);
  const prefill = { appointmentId: random.pickItem(data.appointments)?.id };
  const startPlan = () =>
    actions.startPlan(createId(), {
      ...createPlanDraft(data, TEMPLATE, prefill, today),
      pieceTitle: 'Moon',
    });
  if (!plan) {
    return [startPlan];
  }
  return [
    startPlan,
    () =>
      actions.setStepsDone(
        plan.id,
        random.pickItem(getPlanDays(plan, TEMPLATE, [])).steps,
        true,
      ),
    () => actions.archivePlan(plan.id),
    () => actions.resumePlan(plan.id),
    () => actions.deletePlan(plan.id),
  ];
}

function listAppActions(store, random) {
  const { writeArchive, openArchive, restoreArchive } =
    createBackupActions(store);
  return [
    () =>
      createSettingsActions(store).updateSettings({
        quietStart: random.pickItem(['18:00', '22:00']),
      }),
    async () => restoreArchive(await openArchive((await writeArchive()).path)),
    () => {
      jest.setSystemTime(Date.now() + random.getInteger(72) * 3_600_000);
      return createLifecycleActions(store).resumeApp();
    },
  ];
}

/** Returns one of the actions that the screens offer for the store's current data. */
export function pickAction(store, random) {
  const actionLists = [
    listAppointmentActions,
    listClientActions,
    listImageActions,
    listPlanActions,
    listAppActions,
  ];
  return random.pickItem(
    actionLists
      .flatMap(listActions => listActions(store, random))
      .filter(Boolean),
  );
}

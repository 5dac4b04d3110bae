import { createPiece } from '../../../../test/factories';
import { launchStore } from '../../../../test/launchStore';
import {
  createClientPlanData,
  createOwnPlanData,
} from '../../../../test/planData';

test('a daily reminder states the absolute date', async () => {
  const { services } = await launchStore({ data: createOwnPlanData() });

  expect(services.reminderScheduler.getPendingReminders()[0]).toMatchObject({
    title: 'Time for aftercare',
    body: 'You have steps to check for Mon 1 Mar.',
  });
});

test('a check-in reminder names neither the client nor the piece', async () => {
  const pieces = [
    createPiece({
      id: 'piece',
      clientId: 'client',
      title: 'Rose for Test Client',
    }),
  ];

  const { services } = await launchStore({
    data: { ...createClientPlanData(), pieces },
  });

  expect(services.reminderScheduler.getPendingReminders()).toMatchObject([
    {
      title: 'Check in with a client',
      body: 'An aftercare plan ends on Mon 29 Mar.',
    },
  ]);
});

import { V1_DATA } from '../../../test/fixtures/v1/expectedData';
import {
  failNextWrite,
  flushPromises,
  launchStore,
  readStoredData,
} from '../../../test/launchStore';
import { getImagePath } from '../../data/files/imageFiles';
import { EMPTY_APP_DATA } from '../../domain/entities/appData';
import { createBackupActions } from './backupActions';

describe('deleteAllData', () => {
  let services;
  let actions;

  beforeEach(async () => {
    const store = await launchStore({ data: V1_DATA });
    services = store.services;
    actions = createBackupActions(store);
  });

  test('keeps only role and onboarded', async () => {
    await actions.deleteAllData();
    await flushPromises();

    expect(await readStoredData(services)).toEqual({
      ...EMPTY_APP_DATA,
      settings: {
        role: 'artist',
        onboarded: true,
        defaultOffsetsMin: [1440, 60],
        quietStart: '22:00',
        quietEnd: '08:00',
      },
    });
  });

  test('deletes every file, including unreferenced images and cached copies', async () => {
    const { fileStore } = services;
    await fileStore.writeText(getImagePath(fileStore, 'draft.jpg'), 'draft');
    await actions.writeArchive();

    await actions.deleteAllData();

    expect([...fileStore.files.keys()]).toEqual([]);
  });

  test('clears delivered notifications', async () => {
    await actions.deleteAllData();

    expect(
      services.notificationCenter.clearDeliveredNotifications,
    ).toHaveBeenCalledTimes(1);
  });

  test('keeps the image files when the write fails', async () => {
    failNextWrite(services);

    await expect(actions.deleteAllData()).rejects.toThrow('SQLITE_FULL');

    expect(services.fileStore.files.size).toBe(4);
  });

  test('rejects when an image file cannot be deleted', async () => {
    jest
      .spyOn(services.fileStore, 'deletePath')
      .mockRejectedValue(new Error('EIO'));

    await expect(actions.deleteAllData()).rejects.toThrow('EIO');
  });
});

import {
  createAppointment,
  createPhoto,
  createPiece,
} from '../../../test/factories';
import { listImageFiles } from '../../../test/imageInteractions';
import {
  failNextWrite,
  launchStore,
  prepareServices,
  readStoredData,
} from '../../../test/launchStore';
import { createAppointmentActions } from './appointmentActions';

const appointments = [
  createAppointment({ id: 'a' }),
  createAppointment({ id: 'b' }),
];
const galleryData = {
  pieces: [createPiece({ id: 'p' })],
  photos: [createPhoto({ id: 'photo', pieceId: 'p' })],
};

function removePhotos(data) {
  return { ...data, photos: [] };
}

test('applies both of two concurrent actions', async () => {
  const store = await launchStore({ data: { appointments } });
  const { deleteAppointment } = createAppointmentActions(store);

  await Promise.all([deleteAppointment('a'), deleteAppointment('b')]);

  expect((await readStoredData(store.services)).appointments).toEqual([]);
});

test('excludes a failed action from the next write', async () => {
  const store = await launchStore({ data: { appointments } });
  const { deleteAppointment } = createAppointmentActions(store);
  failNextWrite(store.services);

  await Promise.allSettled([deleteAppointment('a'), deleteAppointment('b')]);

  expect((await readStoredData(store.services)).appointments).toEqual([
    appointments[0],
  ]);
});

test('deletes the files of a removed image', async () => {
  const store = await launchStore({ data: galleryData });

  await store.commitUpdate(removePhotos);

  await expect(listImageFiles(store.services)).resolves.toEqual([]);
});

test('keeps the files of an image whose removal was not written', async () => {
  const store = await launchStore({ data: galleryData });
  failNextWrite(store.services);

  await Promise.allSettled([store.commitUpdate(removePhotos)]);

  await expect(listImageFiles(store.services)).resolves.toHaveLength(2);
});

test('deletes unreferenced files at launch', async () => {
  const services = await prepareServices({ data: galleryData });
  await services.fileStore.writeText(
    `${services.fileStore.imageDirectory}/orphan.jpg`,
    '',
  );

  await launchStore({ services, data: null });

  await expect(listImageFiles(services)).resolves.toEqual([
    'photo.jpg',
    'photo-thumbnail.jpg',
  ]);
});

test('keeps all files when the stored data is unreadable', async () => {
  const services = await prepareServices({ data: galleryData });
  services.keyValueStore.values.set('photos', '[');

  await launchStore({ services, data: null });

  await expect(listImageFiles(services)).resolves.toHaveLength(2);
});

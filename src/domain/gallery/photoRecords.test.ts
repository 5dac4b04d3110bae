import {
  createAppData,
  createPhoto,
  createPiece,
} from '../../../test/factories';
import { getCoverPhoto } from './photoQueries';
import { addPhotos } from './photoRecords';

const data = createAppData({
  pieces: [createPiece({ id: 'piece' })],
  photos: [
    createPhoto({ id: 'stored', pieceId: 'piece', takenAt: '2027-03-01' }),
  ],
});

test.each([
  ['2027-02-28', 'stored'],
  ['2027-03-01', 'added'],
  ['2027-03-02', 'added'],
])(
  'after adding a photo of %s, the cover is the %s photo',
  (takenAt, expectedId) => {
    const { photos } = addPhotos(data, 'piece', [
      createPhoto({ id: 'added', takenAt }),
    ]);

    expect(getCoverPhoto(photos, 'piece').id).toBe(expectedId);
  },
);

test('refuses a photo for a deleted piece', () => {
  expect(() => addPhotos(data, 'deleted', [createPhoto({})])).toThrow(
    'No record has id deleted',
  );
});

test('returns the same data without photos', () => {
  expect(addPhotos(data, 'piece', [])).toBe(data);
});

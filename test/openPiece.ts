import { createPhoto, createPiece } from './factories';
import { openTab, pressButton } from './interactions';
import { renderApp } from './renderApp';

export const PIECE = createPiece({ id: 'mandala', sessionDate: '2027-02-20' });

export const PHOTOS = [
  createPhoto({ id: 'second', pieceId: PIECE.id, takenAt: '2027-02-23' }),
  createPhoto({
    id: 'third',
    pieceId: PIECE.id,
    takenAt: '2027-02-27',
    caption: 'Starting to flake',
  }),
  createPhoto({ id: 'first', pieceId: PIECE.id, takenAt: '2027-02-20' }),
];

/** Renders the app at the detail screen of `PIECE`. Takes the options of `renderApp`. */
export async function openPiece({ data, ...options } = {}) {
  const services = await renderApp({
    ...options,
    data: { pieces: [PIECE], ...data },
  });
  await openTab('Gallery');
  await pressButton(/^Mandala shoulder/);
  return services;
}

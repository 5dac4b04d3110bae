import {
  getImagePath,
  getReferencedFileNames,
} from '../../src/data/files/imageFiles';
import { createRepository } from '../../src/data/storage/repository';
import type { AppData } from '../../src/domain/entities/appData';
import type { BrowserFileStore } from '../services/browserFileStore';
import { browserDatabase } from '../services/browserKeyValueStore';
import { createArtistSeed } from './artistSeed';
import { createClientSeed } from './clientSeed';
import { drawSampleImage } from './drawSampleImage';
import { lengthenTexts } from './longestTexts';
import { createSeedData } from './sampleRecords';
import {
  LARGE_SESSION_COUNT,
  USUAL_SESSION_COUNT,
  createStudioSeed,
} from './studioSeed';

const SEEDS: Record<string, (randomSeed: number) => AppData> = {
  fresh: () => createSeedData({ onboarded: false }),
  empty: () => createSeedData({}),
  client: createClientSeed,
  artist: createArtistSeed,
  'client-longest': () => lengthenTexts(createClientSeed()),
  'artist-longest': () => lengthenTexts(createArtistSeed()),
  usual: randomSeed => createStudioSeed(USUAL_SESSION_COUNT, randomSeed),
  large: randomSeed => createStudioSeed(LARGE_SESSION_COUNT, randomSeed),
  unreadable: createClientSeed,
};

/** Replaces the preview's stored data and images. */
export async function applySeed(
  seedName: string,
  randomSeed: number,
  fileStore: BrowserFileStore,
): Promise<void> {
  const createData = SEEDS[seedName];
  if (!createData) {
    throw new Error(
      `Unknown seed ${seedName}; expected one of ${Object.keys(SEEDS).join(
        ', ',
      )}`,
    );
  }
  const data = createData(randomSeed);

  fileStore.files.clear();
  for (const fileName of getReferencedFileNames(data)) {
    fileStore.files.set(
      getImagePath(fileStore, fileName),
      await drawSampleImage(fileName),
    );
  }
  await fileStore.persistImages();

  await createRepository(browserDatabase).replaceData(data);
  if (seedName === 'unreadable') {
    await browserDatabase.setMany({ appointments: '[{"id":' });
  }
}

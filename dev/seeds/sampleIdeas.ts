import type { Idea, ReferenceImage } from '../../src/domain/entities/idea';
import { createSampleIdea, createSampleReferences } from './sampleRecords';

interface SampleIdeas {
  bookedIdea: Idea;
  ideas: Idea[];
  referenceImages: ReferenceImage[];
}

export function createSampleIdeas(): SampleIdeas {
  const fern = createSampleIdea('Fern', 0, {
    status: 'booked',
    placement: 'Left forearm',
    sizeCm: 16,
    style: 'Fine line',
    description:
      'One frond that follows the inside of the arm, with the tip towards the elbow.',
  });
  const mountain = createSampleIdea('Mountain diamond', 1, {
    status: 'ready',
    placement: 'Right upper arm',
    sizeCm: 14,
    style: 'Geometric',
    description:
      'Two peaks inside a thin diamond, with a lake below. Black only, dotwork shading like the second picture.',
  });
  const crescent = createSampleIdea('Crescent', 2, {
    placement: 'Left ankle',
    style: 'Dotwork',
  });
  const mandala = createSampleIdea('Mandala', 3, {
    status: 'done',
    placement: 'Right shoulder',
    sizeCm: 18,
    style: 'Ornamental',
  });
  return {
    bookedIdea: fern,
    ideas: [fern, mountain, crescent, mandala],
    referenceImages: [
      ...createSampleReferences(fern, ['fern']),
      ...createSampleReferences(mountain, ['mountain', 'moon', 'fern']),
      ...createSampleReferences(crescent, ['moon']),
      ...createSampleReferences(mandala, ['mandala']),
    ],
  };
}

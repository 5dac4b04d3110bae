export const BODY_SIDES = ['Left', 'Right'] as const;
export type BodySide = (typeof BODY_SIDES)[number];

export const BODY_REGIONS = [
  {
    name: 'Arm',
    parts: [
      'Shoulder',
      'Upper arm',
      'Inner arm',
      'Elbow',
      'Forearm',
      'Inner forearm',
      'Wrist',
      'Hand',
      'Finger',
      'Half sleeve',
      'Full sleeve',
    ],
  },
  {
    name: 'Leg',
    parts: [
      'Hip',
      'Thigh',
      'Knee',
      'Calf',
      'Shin',
      'Ankle',
      'Foot',
      'Leg sleeve',
    ],
  },
  {
    name: 'Torso',
    parts: [
      'Collarbone',
      'Chest',
      'Ribs',
      'Waist',
      'Sternum',
      'Stomach',
      'Full chest',
    ],
  },
  {
    name: 'Back',
    parts: ['Shoulder blade', 'Upper back', 'Spine', 'Lower back', 'Full back'],
  },
  {
    name: 'Head and neck',
    parts: ['Ear', 'Temple', 'Side of neck', 'Nape', 'Throat', 'Scalp', 'Face'],
  },
];

const PARTS_WITHOUT_SIDE = [
  'Sternum',
  'Stomach',
  'Full chest',
  'Upper back',
  'Spine',
  'Lower back',
  'Full back',
  'Nape',
  'Throat',
  'Scalp',
  'Face',
];

export const placementMessages = {
  label: 'Placement',
  placeholder: 'Choose where it goes',
  clear: 'Remove placement',
};

/** `Left forearm`, `Spine` */
export function formatPlacement(part: string, side: BodySide): string {
  return PARTS_WITHOUT_SIDE.includes(part)
    ? part
    : `${side} ${part.toLowerCase()}`;
}

export function findBodySide(placement?: string): BodySide | undefined {
  return BODY_SIDES.find(side => placement?.startsWith(`${side} `));
}

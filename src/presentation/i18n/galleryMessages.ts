import { commonMessages } from './commonMessages';
import { formatCount, formatList } from './textFormats';

/** Later than this, a day number says nothing about healing. */
const MAX_STATUS_DAY_INDEX = 180;

const HEALING = 'Healing';
const HEALED = 'Healed';

function formatPhotoDay(dayIndex: number): string {
  if (dayIndex < 0) {
    return 'before session';
  }
  return dayIndex === 0 ? 'session day' : `day ${dayIndex} after session`;
}

function formatHealingStatus(dayIndex: number | undefined): string {
  if (dayIndex === undefined || dayIndex > MAX_STATUS_DAY_INDEX) {
    return HEALING;
  }
  return dayIndex < 0 ? 'Upcoming' : `Day ${dayIndex}`;
}

function formatDeletion(photoCount: number, planCount: number): string {
  const parts = [
    ...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
    ...(planCount > 0 ? [formatCount(planCount, 'aftercare plan')] : []),
  ];
  const effect =
    parts.length > 0 ? `This also deletes its ${formatList(parts)}. ` : '';
  return `${effect}Sessions are kept. You can’t undo this.`;
}

export const galleryMessages = {
  add: 'Add tattoo',
  search: 'Search tattoos',
  filters: { all: 'All', healing: HEALING, healed: HEALED },
  empty: {
    title: 'No tattoos yet',
    client: 'Add a tattoo and follow it in photos, from fresh to healed.',
    artist: 'Build your portfolio, with each piece from fresh to healed.',
  },
  emptyFilters: {
    healing: {
      title: 'Nothing is healing',
      message: 'Every tattoo here is marked as healed.',
    },
    healed: {
      title: 'Nothing healed yet',
      message: 'When a tattoo has healed, open it and mark it as healed.',
    },
  },
  showAll: 'Show all tattoos',
  showMore: 'Show more',
  addPhoto: 'Add photo',
  healed: HEALED,
  markHealed: 'Mark as healed',
  markedHealed: 'Marked as healed',
  formatHealingStatus,
  formatPhotoDay,
  formatPhotoCount: (count: number): string =>
    count === 0 ? 'No photos yet' : formatCount(count, 'photo'),
  formatPhotosAdded: (count: number): string =>
    count === 1 ? 'Photo added' : `${count} photos added`,
  detail: {
    title: 'Tattoo',
    timeline: 'Timeline',
    compare: 'Compare',
    formatSessions: (count: number, latestDate: string): string =>
      count === 1
        ? `session on ${latestDate}`
        : `${count} sessions, the latest on ${latestDate}`,
    noPhotos: {
      title: 'No photos yet',
      message: 'Take one every few days, in the same light, to watch it heal.',
    },
    markHealing: 'Mark as still healing',
    markedHealing: 'Marked as still healing',
    openPlan: 'Open aftercare plan',
    openSession: 'Open latest session',
    openClient: 'Open client',
    deleteTitle: 'Delete this tattoo?',
    formatDeletion,
    deleted: 'Tattoo deleted',
  },
  photo: {
    formatOpen: (date: string): string => `Open photo of ${date}`,
    formatActions: (date: string): string => `Actions for photo of ${date}`,
    formatTitle: (date: string): string => `Photo of ${date}`,
    edit: 'Edit date and caption',
    share: 'Share photo',
    delete: 'Delete photo',
    deleteConfirmation: {
      title: 'Delete this photo?',
      message: 'Stipple’s copy is deleted. You can’t undo this.',
      confirmLabel: commonMessages.delete,
    },
    deleted: 'Photo deleted',
  },
  photoEditor: {
    title: 'Date and caption',
    date: 'Taken on',
    caption: 'Caption',
    captionPlaceholder: 'How does it look and feel?',
  },
  comparison: {
    before: 'Before',
    after: 'After',
    slider: 'Before and after divider',
    formatSliderValue: (percent: number): string =>
      `${percent}% of the before photo is shown`,
    needsPhotos: {
      title: 'One more photo',
      message: 'With two photos, you can slide between before and after.',
    },
  },
  editor: {
    createTitle: 'New tattoo',
    editTitle: 'Edit tattoo',
    title: 'Title',
    titlePlaceholder: 'Fern forearm',
    titleRequired: 'Give the tattoo a title.',
    photos: 'Photos',
    photosHint: 'They’re dated today. You can change each date afterwards.',
    formatRemovePhoto: (number: number): string => `Remove photo ${number}`,
    sessionDate: 'Session date',
    sessionDateHint: 'The timeline counts the days from this date.',
    status: 'Status',
  },
  continuedPiece: {
    label: 'Continues a tattoo',
    none: 'No, it’s a new tattoo',
    hint: 'Its photos stay in one timeline in the gallery.',
  },
};

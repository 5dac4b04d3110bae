import { MAX_REFERENCE_COUNT } from '../../domain/entities/idea';
import type { Role } from '../../domain/entities/settings';
import { formatCount } from './textFormats';

export const ideaMessages = {
  idea: 'Idea',
  add: 'Add idea',
  search: 'Search ideas',
  empty: {
    title: 'No ideas yet',
    client:
      'Collect pictures, choose a spot and a size, then send it all to your artist.',
    artist:
      'Keep flash, sketches and clients’ references here, ready to link to a session.',
  },
  statuses: {
    collecting: 'Collecting',
    ready: 'Ready',
    booked: 'Booked',
    done: 'Done',
  },
  statusHints: {
    collecting: 'Still gathering pictures and details.',
    ready: 'Ready to share, or to plan a session for.',
    booked: 'Set for you when you link a session to this idea.',
    done: 'The tattoo is finished.',
  },
  order: {
    moveUp: 'Move up',
    moveDown: 'Move down',
    formatHandle: (title: string): string => `Reorder ${title}`,
    formatMoved: (index: number, count: number): string =>
      `Moved to position ${index + 1} of ${count}`,
  },
  references: {
    label: 'References',
    add: 'Add references',
    emptyHint: 'Photos, sketches or tattoos you like',
    cover: 'Cover',
    useAsCover: 'Use as cover',
    remove: 'Remove',
    formatAdded: (count: number): string =>
      `${formatCount(count, 'reference')} added`,
    formatCount: (count: number): string => formatCount(count, 'reference'),
    formatName: (index: number): string => `Reference ${index + 1}`,
    formatOpen: (index: number): string => `Enlarge reference ${index + 1}`,
    formatRemove: (index: number): string => `Remove reference ${index + 1}`,
    formatHint: (count: number): string =>
      `${count} of ${MAX_REFERENCE_COUNT}. Hold a picture and drag it to reorder.`,
  },
  editor: {
    createTitle: 'New idea',
    editTitle: 'Edit idea',
    title: 'Title',
    titlePlaceholder: 'Fern, swallow, lettering…',
    titleRequired: 'Give the idea a title.',
    description: 'Description',
    descriptionHint:
      'Say what it shows, whether it’s black or in colour, and what you like about each picture.',
    status: 'Status',
  },
  detail: {
    notSet: 'Not set',
    sessions: 'Sessions',
    planSession: 'Plan session',
    markDone: 'Mark done',
    markedDone: 'Idea marked done',
    deleted: 'Idea deleted',
  },
  missingDetails: {
    formatMessage: (names: string, role: Role): string =>
      role === 'artist'
        ? `Ask your client for ${names}.`
        : `An artist would still ask for ${names}.`,
    names: {
      placement: 'the placement',
      size: 'a rough size',
      style: 'the style',
      reference: 'a reference picture',
    },
    add: 'Add details',
  },
  deleteConfirmation: {
    title: 'Delete this idea?',
    message:
      'Its references are deleted too, and this can’t be undone. Linked sessions stay.',
    confirmLabel: 'Delete',
  },
  share: {
    imagesOnly: 'Share images only',
    imagesOnlyHint: 'For apps that drop the pictures',
    copyText: 'Copy text',
    copyTextHint: 'For apps that drop the summary',
    copied: 'Text copied',
  },
  link: {
    label: 'Linked idea',
    choose: 'Choose an idea',
    remove: 'Unlink idea',
  },
};

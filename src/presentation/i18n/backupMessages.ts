import { formatCount } from './textFormats';

const BYTES_PER_MB = 1_000_000;
const MB_PER_GB = 1000;

/** `0.1 MB`, `48.2 MB`, `2.4 GB` */
export function formatFileSize(byteCount: number): string {
  const sizeMb = Math.max(byteCount / BYTES_PER_MB, 0.1);
  return sizeMb < MB_PER_GB
    ? `${Number(sizeMb.toFixed(1))} MB`
    : `${Number((sizeMb / MB_PER_GB).toFixed(1))} GB`;
}

export const backupMessages = {
  keepOpen: 'Keep Stipple open until this has finished.',
  formatPercent: (progress: number): string => `${Math.round(progress * 100)}%`,
  neverExported: 'Not exported yet',
  formatLastExport: (date: string): string => `Last exported ${date}`,
  formatMissingImages: (count: number): string =>
    `${formatCount(count, 'image is', 'images are')} missing`,
  missingImagesHint: 'Everything else is in the backup and can be restored.',
  statistics: {
    sessions: 'Sessions',
    clients: 'Clients',
    ideas: 'Ideas',
    plans: 'Plans',
    pieces: 'Tattoos',
    images: 'Images',
  },
  export: {
    title: 'Export backup',
    preparing: 'Preparing your backup',
    failed: 'Your backup couldn’t be prepared',
    summaryLabel: 'Ready to save',
    storageAdvice: {
      title: 'Keep it off this phone',
      subtitle: 'A copy on a computer or a drive survives a lost phone.',
    },
    privacyAdvice: {
      title: 'Keep it private',
      subtitle: 'Anyone who has the file can see your photos and notes.',
    },
    save: 'Save file',
    share: 'Share',
    shareQuestion: {
      title: 'Did the backup arrive?',
      message:
        'Stipple can’t see whether the file was sent. Check that it is where you shared it.',
      confirmLabel: 'Yes, I have it',
      cancelLabel: 'Not yet',
    },
    deliveryFailed:
      'The backup wasn’t saved. Try again, or choose another place.',
    dateNotSaved: 'Your backup is saved, but Stipple couldn’t note the date.',
    delivered: {
      title: 'Backup saved',
      message:
        'On a new phone, install Stipple and choose “Restore from a backup”.',
    },
  },
  restore: {
    title: 'Import backup',
    subtitle: 'Restore everything from an exported file',
    open: 'Restore from a backup',
    pickFailed:
      'That file couldn’t be opened. Check that it is downloaded and that your phone has free space.',
    checking: 'Checking your backup',
    refused: 'This file can’t be restored',
    unchanged: 'Nothing on this phone was changed.',
    chooseAnother: 'Choose another file',
    summaryLabel: 'Backup from',
    replacement: {
      title: 'Replaces what is here',
      subtitle: 'Records, images and settings on this phone are not kept.',
    },
    reminders: {
      title: 'Reminders come back',
      subtitle: 'They are set again for upcoming sessions and aftercare.',
    },
    submit: 'Restore backup',
    confirmation: {
      title: 'Replace all data?',
      message:
        'Everything in Stipple on this phone is replaced with this backup. This can’t be undone.',
      confirmLabel: 'Replace and restore',
    },
    restoring: 'Restoring your backup',
    failed: 'The backup wasn’t restored',
    restored: 'Backup restored',
  },
  deletion: {
    title: 'Delete all data',
    subtitle: 'Remove everything from this phone',
    warning: {
      title: 'This can’t be undone',
      message:
        'It deletes every session, client, idea, aftercare plan, tattoo, photo and reminder, with your name and settings. Files you have exported or shared are not affected.',
    },
    confirmationWord: 'DELETE',
    confirmationLabel: 'Type “DELETE” to confirm',
    confirmationError: 'Type DELETE in capital letters to continue.',
    submit: 'Delete everything',
    failed:
      'Not everything could be deleted. Check that your phone has free space, then try again.',
    deleted: 'All data deleted',
  },
  suggestion: {
    title: 'Time for a backup',
    formatMessage: (date: string): string =>
      `Your changes since ${date} exist only on this phone.`,
  },
};

import moment from 'moment';
import type { AppointmentFile } from '../../domain/appointmentFiles/appointmentFile';
import type { TextFile } from '../files/cacheFiles';
import { FILE_TYPE, FILE_VERSION } from './appointmentFileSchema';
import { createFileName } from './createFileName';

export function serializeAppointmentFile(file: AppointmentFile): TextFile {
  const json = {
    type: FILE_TYPE,
    v: FILE_VERSION,
    ...file,
    // With the sender's offset, a messenger's text preview shows the agreed wall time.
    startAt: moment(file.startAt).format(),
  };
  return {
    fileName: createFileName(file.startAt, 'json'),
    mimeType: 'application/json',
    text: `${JSON.stringify(json, null, 2)}\n`,
  };
}

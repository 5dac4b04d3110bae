import type { DocumentServices } from '../../domain/services/documents';
import { documentPicker } from './documentPicker';
import { createIncomingFiles } from './incomingFiles';

export function createDocumentServices(): DocumentServices {
  return { documentPicker, incomingFiles: createIncomingFiles() };
}

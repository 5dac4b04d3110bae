import type { DocumentServices } from '../../domain/services/documents';

export function createDocumentServices(): DocumentServices {
  return {};
}

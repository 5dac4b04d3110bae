import type { ArchiveServices } from '../domain/services/archiver';

export const archiveServices: ArchiveServices = {};

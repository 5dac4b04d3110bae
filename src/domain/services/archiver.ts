export interface ArchiveServices {}

import type { UserCollectionName } from '../../domain/backup/userRecords';

export type ArchiveProblem =
  | 'notZip'
  | 'notBackup'
  | 'severalBackups'
  | 'encrypted'
  | 'newerFormat'
  | 'unsafeName'
  | 'invalidData'
  | 'tooManyEntries'
  | 'dataTooLarge'
  | 'diskFull'
  | 'extractionFailed';

export type DataSection = UserCollectionName | 'settings';

/** A failure whose cause can be explained to the user. */
export class ArchiveError extends Error {
  readonly problem: ArchiveProblem;
  /** The part of `data.json` that is invalid, if it is known. */
  readonly section?: DataSection;

  constructor(problem: ArchiveProblem, message: string, section?: DataSection) {
    super(message);
    this.problem = problem;
    this.section = section;
  }
}

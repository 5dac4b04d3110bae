export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` or none of them. */
  setMany(entries: Record<string, string>): Promise<void>;
}

/** Both URIs are file names relative to `FileStore.imageDirectory`. No two records share a file. */
export interface StoredImage {
  fileUri: string;
  thumbnailUri: string;
  width: number;
  height: number;
}

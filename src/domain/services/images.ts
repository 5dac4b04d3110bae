export type ImageSource = 'library' | 'camera';

/** Why a source cannot be opened. */
export type SourceRefusal = 'denied' | 'unavailable';

/** A temporary file outside `FileStore.imageDirectory`. */
export interface ImageFile {
  path: string;
  mimeType?: string;
}

interface ResizedImage extends ImageFile {
  mimeType: 'image/jpeg' | 'image/png';
  width: number;
  height: number;
}

export interface PickResult {
  /** Empty after a cancellation or a refusal. */
  files: ImageFile[];
  refusal?: SourceRefusal;
}

export interface ImagePicker {
  /** Some Android pickers ignore `selectionLimit`. */
  pickImages(source: ImageSource, selectionLimit?: number): Promise<PickResult>;
  /** Deletes the temporary copies that `pickImages` made for `files`. */
  deletePickedFiles(files: ImageFile[]): Promise<void>;
  openPermissionSettings(): Promise<void>;
}

export interface ResizeOptions {
  maxEdgePx: number;
  /** An integer from 0 to 100. */
  jpegQuality: number;
}

export interface ImageResizer {
  /** Writes an upright copy without metadata, and never upscales. Rejects if `file` is unreadable. */
  resizeImage(file: ImageFile, options: ResizeOptions): Promise<ResizedImage>;
}

import type { TemporaryFile } from './files';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoService {
  /** Opens the system camera, after requesting the camera permission if necessary. */
  takePhoto: () => Promise<PhotoPickResult>;
  /** Opens the system gallery, which needs no permission. */
  pickPhoto: () => Promise<PhotoPickResult>;
  /** Resolves, once, to the photo taken while Android had killed the app behind the camera. */
  getPendingPhotoUri: () => Promise<string | null>;
  /** Encodes an upright JPEG under 2 MB whose long edge is at most 2048 px. */
  compressPhoto: (uri: string) => Promise<TemporaryFile>;
}

/** Resolves to null when cancelled. Providers can ignore `mimeTypes`, so validate the result. */
export type PickDocument = (mimeTypes: readonly string[]) => Promise<TemporaryFile | null>;

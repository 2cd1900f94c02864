// The system's photo picker and gallery.

export interface PickedPhoto {
  uri: string;
  fileName: string | null;
}

export type PhotoPickResult =
  { isPermissionDenied: true } | { isPermissionDenied: false; photos: PickedPhoto[] };

export interface PhotoLibrary {
  /** Resolves with no photos if the user cancels. */
  pickPhotos(maxCount: number): Promise<PhotoPickResult>;
  /** Returns photos that were picked while Android had destroyed the app's activity. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
  savePhoto(uri: string): Promise<'saved' | 'permissionDenied'>;
}

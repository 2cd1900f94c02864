// The photos of an open editor: its ordered lists, and the intake of new photos into them.

import { PHOTO_KINDS, type PhotoKind } from '../../constants/enums';
import { MAX_ITEM_PHOTO_COUNT } from '../../constants/limits';
import type { PickedPhoto } from '../../services/photoLibrary';
import { createSerialQueue, type Progress } from '../../utils/async';
import { createObservable, type WritableObservable } from '../../utils/observable';
import type { AppCore } from '../appCore';
import { type PhotoInput, selectCover } from '../records/photos';
import { StorageFullError } from '../storage/diskSpace';
import { deleteUnsavedPhotos, stagePhoto } from './staging';

export type PhotosByKind = Partial<Record<PhotoKind, readonly PhotoInput[]>>;

export type IntakeFailure =
  | { reason: 'cameraDenied' | 'libraryDenied' | 'pickerFailed' | 'storageFull' | 'limitReached' }
  | { reason: 'unreadable'; fileName: string | null };

interface PhotoList {
  photos: readonly PhotoInput[];
  /** Null while no photo is being processed. */
  progress: Progress | null;
  /** The failures since the camera or the library was last opened for this list. */
  failures: readonly IntakeFailure[];
}

interface PhotoSource extends PickedPhoto {
  takenAt?: string;
}

/** The most photos of one pick, for lists that have no limit of their own. */
const MAX_SELECTION_COUNT = 20;

export class PhotoAttachments {
  readonly lists: Record<PhotoKind, WritableObservable<PhotoList>>;
  readonly hasChanges = createObservable(false);
  /** The list that the open camera adds to. */
  readonly cameraKind = createObservable<PhotoKind | null>(null);
  /** The list that the open library picker adds to. */
  readonly pickerKind = createObservable<PhotoKind | null>(null);

  private readonly core: AppCore;
  // The manipulator decodes at full resolution, so parallel calls can exhaust memory.
  private readonly enqueueTask = createSerialQueue();
  private failureCount = 0;
  private isDisposed = false;

  constructor(core: AppCore, initialPhotos: PhotosByKind) {
    this.core = core;
    const createList = (kind: PhotoKind): WritableObservable<PhotoList> =>
      createObservable<PhotoList>({
        photos: markCover(kind, initialPhotos[kind] ?? []),
        progress: null,
        failures: [],
      });
    this.lists = {
      item: createList('item'),
      receipt: createList('receipt'),
      condition: createList('condition'),
      document: createList('document'),
    };
  }

  getPhotos(kind: PhotoKind): readonly PhotoInput[] {
    return this.lists[kind].getValue().photos;
  }

  /** Returns how many more photos the list accepts, counting those being processed. */
  getRemainingCapacity(kind: PhotoKind): number {
    if (kind !== 'item') return Infinity;
    const { photos, progress } = this.lists[kind].getValue();
    return Math.max(0, MAX_ITEM_PHOTO_COUNT - photos.length - getPendingCount(progress));
  }

  async openCamera(kind: PhotoKind): Promise<void> {
    this.clearFailures(kind);
    const isGranted = await this.core.services.camera.requestPermission().catch(() => false);
    if (isGranted) this.cameraKind.setValue(kind);
    else this.recordFailure(kind, { reason: 'cameraDenied' });
  }

  closeCamera(): void {
    this.cameraKind.setValue(null);
  }

  addCapturedPhoto(kind: PhotoKind, uri: string): void {
    const takenAt = this.core.services.clock.getNow().toISOString();
    this.addPhotos(kind, [{ uri, fileName: null, takenAt }]);
  }

  pickPhotos(kind: PhotoKind): Promise<void> {
    const maxCount = Math.min(this.getRemainingCapacity(kind), MAX_SELECTION_COUNT);
    return this.runPicker(kind, async () => {
      const result = await this.core.services.photoLibrary.pickPhotos(maxCount);
      if (!result.isPermissionDenied) return result.photos;
      this.recordFailure(kind, { reason: 'libraryDenied' });
      return [];
    });
  }

  /** Adds the result of a pick during which Android destroyed the app's activity. */
  addPendingPhotos(kind: PhotoKind): Promise<void> {
    return this.runPicker(kind, () => this.core.services.photoLibrary.getPendingPhotos());
  }

  movePhoto(kind: PhotoKind, fromIndex: number, toIndex: number): void {
    const photos = [...this.getPhotos(kind)];
    photos.splice(toIndex, 0, ...photos.splice(fromIndex, 1));
    this.setPhotos(kind, photos);
  }

  setCover(photoId: string): void {
    const photos = this.getPhotos('item');
    this.setPhotos(
      'item',
      photos.map((photo) => ({ ...photo, isCover: photo.id === photoId })),
    );
  }

  /** A stored photo keeps its file until the commit that deletes its record. */
  removePhoto(kind: PhotoKind, photo: PhotoInput): void {
    this.setPhotos(
      kind,
      this.getPhotos(kind).filter(({ id }) => id !== photo.id),
    );
    deleteUnsavedPhotos(this.core, [photo]);
  }

  clearFailures(kind: PhotoKind): void {
    this.updateList(kind, () => ({ failures: [] }));
  }

  isProcessing(): boolean {
    const hasProgress = PHOTO_KINDS.some((kind) => this.lists[kind].getValue().progress !== null);
    return hasProgress || this.pickerKind.getValue() !== null;
  }

  /** Resolves once no photo is being processed: to false if one failed in the meantime. */
  async waitUntilIdle(): Promise<boolean> {
    const initialFailureCount = this.failureCount;
    while (this.isProcessing()) await this.enqueueTask(async () => {});
    return this.failureCount === initialFailureCount;
  }

  /** Stops the intake and deletes the files of every photo that was not saved. */
  dispose(): void {
    this.isDisposed = true;
    deleteUnsavedPhotos(
      this.core,
      PHOTO_KINDS.flatMap((kind) => this.getPhotos(kind)),
    );
  }

  /** The queue waits for the pick, since the picker copies its files after it has closed. */
  private async runPicker(kind: PhotoKind, getPhotos: () => Promise<PickedPhoto[]>): Promise<void> {
    if (this.pickerKind.getValue() !== null) return;
    this.clearFailures(kind);
    this.pickerKind.setValue(kind);
    const pick = getPhotos()
      .then((photos) => this.addPhotos(kind, photos))
      .catch(() => this.recordFailure(kind, { reason: 'pickerFailed' }))
      .finally(() => this.pickerKind.setValue(null));
    await this.enqueueTask(() => pick);
  }

  private addPhotos(kind: PhotoKind, sources: readonly PhotoSource[]): void {
    const acceptedSources = sources.slice(0, this.getRemainingCapacity(kind));
    if (acceptedSources.length < sources.length)
      this.recordFailure(kind, { reason: 'limitReached' });
    for (const source of acceptedSources) {
      this.hasChanges.setValue(true);
      this.advanceProgress(kind, { completedCount: 0, totalCount: 1 });
      void this.enqueueTask(async () => {
        if (!this.isDisposed) await this.processPhoto(kind, source);
        this.advanceProgress(kind, { completedCount: 1, totalCount: 0 });
      });
    }
  }

  private async processPhoto(kind: PhotoKind, source: PhotoSource): Promise<void> {
    try {
      const photo = {
        ...(await stagePhoto(this.core, source.uri)),
        takenAt: source.takenAt ?? null,
      };
      if (this.isDisposed) deleteUnsavedPhotos(this.core, [photo]);
      else this.setPhotos(kind, [...this.getPhotos(kind), photo]);
    } catch (error) {
      this.recordFailure(
        kind,
        error instanceof StorageFullError
          ? { reason: 'storageFull' }
          : { reason: 'unreadable', fileName: source.fileName },
      );
    }
  }

  private advanceProgress(kind: PhotoKind, increment: Progress): void {
    this.updateList(kind, ({ progress }) => {
      const completedCount = (progress?.completedCount ?? 0) + increment.completedCount;
      const totalCount = (progress?.totalCount ?? 0) + increment.totalCount;
      return { progress: completedCount < totalCount ? { completedCount, totalCount } : null };
    });
  }

  private setPhotos(kind: PhotoKind, photos: readonly PhotoInput[]): void {
    this.hasChanges.setValue(true);
    this.updateList(kind, () => ({ photos: markCover(kind, photos) }));
  }

  private recordFailure(kind: PhotoKind, failure: IntakeFailure): void {
    this.failureCount += 1;
    this.updateList(kind, ({ failures }) => ({ failures: [...failures, failure] }));
  }

  private updateList(kind: PhotoKind, getChanges: (list: PhotoList) => Partial<PhotoList>): void {
    const list = this.lists[kind].getValue();
    this.lists[kind].setValue({ ...list, ...getChanges(list) });
  }
}

export function getPendingCount(progress: Progress | null): number {
  return progress ? progress.totalCount - progress.completedCount : 0;
}

function markCover(kind: PhotoKind, photos: readonly PhotoInput[]): readonly PhotoInput[] {
  const cover = kind === 'item' ? selectCover(photos) : undefined;
  return photos.map((photo) => ({ ...photo, isCover: photo === cover }));
}

import type { ComponentType, Ref } from 'react';

import type { PermissionStatus } from './types';

export interface CameraHandle {
  /** Resolves to a source URI for `PhotoFiles.importPhoto`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface CameraAdapter {
  /** Never shows the system prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

/** Both methods resolve to source URIs for `PhotoFiles.importPhoto`; none after a cancellation. */
export interface GalleryAdapter {
  pickPhotos(maxCount: number): Promise<string[]>;
  /** The selection of a picker that finished after Android had destroyed the activity. */
  takePendingPhotos(): Promise<string[]>;
}

/** The system may purge a `temporary` file, and leaves it out of backups. */
export type PhotoLifetime = 'persistent' | 'temporary';

export interface FileUploadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

/**
 * A photo is identified by a relative name. Store the name, never the URI: an iOS update changes
 * the absolute path of the app's container.
 */
export interface PhotoFiles {
  /**
   * Re-encodes the source as an upright JPEG without EXIF, deletes the source and resolves to the
   * name. Rejects with `DiskFullError` when there is no space.
   */
  importPhoto(sourceUri: string, lifetime: PhotoLifetime): Promise<string>;
  /** Stores a persistent copy and resolves to its name. Rejects like `importPhoto`. */
  downloadPhoto(url: string): Promise<string>;
  getPhotoUri(name: string): string;
  /** The size in bytes, or null if the file is missing. */
  getPhotoSize(name: string): number | null;
  /** Returns the names of every user's photos. */
  listPersistentPhotos(): string[];
  /** Succeeds also if the file is missing. */
  deletePhoto(name: string): Promise<void>;
  deleteTemporaryPhotos(): Promise<void>;
  /** PUTs the file and resolves to the HTTP status, whatever it is. */
  putPhoto(name: string, url: string, options: FileUploadOptions): Promise<number>;
}

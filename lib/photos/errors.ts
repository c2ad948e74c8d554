export class DiskFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('not enough disk space to store the photo', options);
    this.name = 'DiskFullError';
  }
}

export class PhotoMissingError extends Error {
  constructor(readonly photoName: string) {
    super(`photo file name=${photoName} does not exist`);
    this.name = 'PhotoMissingError';
  }
}

/** The PUT to storage failed. `status` is null if there was no response. A retry may succeed. */
export class PhotoUploadError extends Error {
  constructor(
    readonly status: number | null,
    options?: ErrorOptions,
  ) {
    super(`photo upload failed with status=${status}`, options);
    this.name = 'PhotoUploadError';
  }
}

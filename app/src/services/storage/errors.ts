/** The store's key cannot be had. Nothing was read or changed, and the next call tries again. */
export class StoreLockedError extends Error {
  override readonly name = 'StoreLockedError';

  constructor(options?: ErrorOptions) {
    super('The key to the encrypted store is unavailable', options);
  }
}

/** A write did not reach the disk, nearly always for want of space. */
export class StoreFullError extends Error {
  override readonly name = 'StoreFullError';

  constructor(options?: ErrorOptions) {
    super('The change could not be saved on this device', options);
  }
}

export class CorruptDocumentError extends Error {
  constructor(key: string) {
    super(`Document "${key}" is missing or fails validation`);
  }
}

export class NewerFormatError extends Error {
  constructor(version: number) {
    super(`Stored format version ${version} is newer than this app supports`);
  }
}

export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super(`Storage write failed: ${String(cause)}`);
  }
}

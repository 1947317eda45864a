const BYTES_PER_MEGABYTE = 1024 * 1024;

/** A file was rejected as a whole. `message` is user-facing. */
export class InvalidFileError extends Error {}

export function assertFileSize(sizeBytes: number, maxMegabytes: number): void {
  if (sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new InvalidFileError(
      `This file is over ${maxMegabytes} MB, which is the most Leeway can read at once.`,
    );
  }
}

import { MAX_BACKUP_MEGABYTES } from '../../domain/backup/backupFile';
import { MAX_CSV_MEGABYTES } from '../../domain/csv/readTrips';
import { assertFileSize } from '../../domain/invalidFileError';
import type { FileExchange } from '../../services/fileExchange';

const MAX_MEGABYTES = { csv: MAX_CSV_MEGABYTES, backup: MAX_BACKUP_MEGABYTES };

export interface TextFile {
  fileName: string;
  text: string;
}

/** Resolves with null on cancel. An oversized file is rejected unread. */
export async function pickTextFile(
  files: FileExchange,
  kind: keyof typeof MAX_MEGABYTES,
): Promise<TextFile | null> {
  const file = await files.pickFile(kind);
  if (!file) {
    return null;
  }
  assertFileSize(file.sizeBytes ?? 0, MAX_MEGABYTES[kind]);
  return { fileName: file.name, text: await file.readText() };
}

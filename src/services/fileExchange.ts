export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  /** Null when the document provider does not report a size. */
  sizeBytes: number | null;
  readText(): Promise<string>;
}

export type FileExchangeResult = 'completed' | 'cancelled';

export interface FileExchange {
  /** Longest `text` that `shareFile` accepts. */
  maxShareLength: number;
  shareFile(file: OutgoingFile): Promise<FileExchangeResult>;
  saveFile(file: OutgoingFile): Promise<FileExchangeResult>;
  /** Resolves with null when the user cancels. */
  pickFile(kind: 'csv' | 'backup'): Promise<PickedFile | null>;
}

/** The directory of queued photo copies. */
export interface PhotoFiles {
  /** For display only. The result can change between launches. */
  getUri(fileName: string): string;
  /** Rejects when the file is missing or unreadable. */
  readFile(fileName: string): Promise<Uint8Array>;
  /** Does nothing when the file is missing. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Resolves to null when the system does not report it. */
  getFreeByteCount(): Promise<number | null>;
}

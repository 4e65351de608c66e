import type {Unsubscribe} from './Unsubscribe';

/** Every path names a private temporary file, which the caller deletes when it is done. */
export interface Files {
  /** Resolves with copies of the files that the user picks, or with none when the user cancels. */
  pickFiles(): Promise<string[]>;
  /** Reports a copy of each file that another app opens in Rhumb, including the one that launched it. */
  watchOpenedFiles(listener: (path: string) => void): Unsubscribe;
  getSizeBytes(path: string): Promise<number>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates an empty file, and resolves with a unique path that ends in `fileName`. */
  createFile(fileName: string): Promise<string>;
  /** Encodes `text` as UTF-8. */
  appendText(path: string, text: string): Promise<void>;
  /**
   * Resolves with false when the user dismisses the share sheet. Never settles when the sheet
   * closes with a canceled activity, which React Native does not report.
   */
  shareFile(path: string): Promise<boolean>;
  deleteFile(path: string): Promise<void>;
}

export interface Files {
  /** Resolves with the path of a private copy, or null when the user cancels. */
  pickFile(): Promise<string | null>;
}

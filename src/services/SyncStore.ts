export interface SyncStore {
  isSupported(): boolean;
}

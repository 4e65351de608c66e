export const SYNC_MIGRATION: string[] = [];

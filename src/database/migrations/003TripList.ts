export const TRIP_LIST_MIGRATION: string[] = [];

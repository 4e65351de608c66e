export const ADDRESS_CACHE_MIGRATION: string[] = [];

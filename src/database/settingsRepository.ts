import {parseSettings, type Settings} from '../domain/settings';
import type {KeyValueStorage} from '../services/KeyValueStorage';

const SETTINGS_KEY = 'settings';

export async function readSettings(
  storage: KeyValueStorage,
  regionCode: string,
): Promise<Settings> {
  const json = await storage.getItem(SETTINGS_KEY);
  return parseSettings({...JSON.parse(json ?? '{}')}, regionCode);
}

export function writeSettings(
  storage: KeyValueStorage,
  settings: Partial<Settings>,
): Promise<void> {
  return storage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}

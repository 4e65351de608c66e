import type {Files} from '../../src/services/Files';

export type FakeFiles = Files;

export function createFakeFiles(): FakeFiles {
  return {pickFile: async () => null};
}

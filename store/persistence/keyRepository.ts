import type {z} from 'zod';
import type {IStorageService} from '../../services/storage';
import {parseRecord, serializeRecord} from './format';
import type {IRepository} from './persistSlice';

/** Stores a whole slice under `key`. `schema` supplies every default. */
export const createKeyRepository = <State>(
  storage: IStorageService,
  key: string,
  schema: z.ZodType<State>,
): IRepository<State> => {
  const defaultState = schema.parse({});
  let isWritable = false;
  let savedText: string | null = null;

  const readState = async (): Promise<State> => {
    const text = await storage.getItem(key);
    if (text === null) {
      return defaultState;
    }
    const state = parseRecord(text, schema);
    if (state === null) {
      await storage.setItem(`${key}.unreadable`, text);
    }
    return state ?? defaultState;
  };

  return {
    loadState: async () => {
      try {
        const state = await readState();
        isWritable = true;
        savedText = serializeRecord(state);
        return state;
      } catch {
        return defaultState;
      }
    },

    saveState: async state => {
      if (!isWritable) {
        throw new Error(`Key "${key}" is read-only because it failed to load.`);
      }
      // Parsing strips the `_persist` field of redux-persist.
      const text = serializeRecord(schema.parse(state));
      if (text !== savedText) {
        await storage.setItem(key, text);
        savedText = text;
      }
    },
  };
};

import {studySchema, type Study} from '../../domain/study';
import type {IAppServices} from '../../services/appServices';
import type {IStorageService} from '../../services/storage';
import type {IStudiesState} from '../studies';
import {parseRecord, serializeRecord} from './format';
import type {IRepository} from './persistSlice';
import {recoverUnindexedStudies} from './studyRecovery';

const KEY_PREFIX = 'study:';
/** SQLite before Android 12 binds at most 999 variables per statement. */
const READ_BATCH_SIZE = 500;

const readRecords = async (storage: IStorageService) => {
  const keys = (await storage.getAllKeys()).filter(key =>
    key.startsWith(KEY_PREFIX),
  );
  const indexed: Record<string, Study> = {};
  const unreadableIds: string[] = [];
  for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
    const batch = await storage.getMany(
      keys.slice(start, start + READ_BATCH_SIZE),
    );
    for (const [key, text] of Object.entries(batch)) {
      const study = parseRecord(text ?? '', studySchema);
      if (study) {
        indexed[study.id] = study;
      } else {
        unreadableIds.push(key.slice(KEY_PREFIX.length));
      }
    }
  }
  return {indexed, unreadableIds};
};

/**
 * Stores one key per Study and writes only the keys that changed. An unreadable
 * record is therefore never overwritten, and no value nears Android's 2 MB limit.
 */
export const createStudyRepository = ({
  storage,
  files,
}: IAppServices): IRepository<IStudiesState> => {
  /** By id. null marks a record whose content is unknown after a failed write. */
  const savedStudies = new Map<string, Study | null>();

  const writeRecord = async (id: string, study: Study | undefined) => {
    savedStudies.set(id, null);
    if (study) {
      await storage.setItem(KEY_PREFIX + id, serializeRecord(study));
      savedStudies.set(id, study);
    } else {
      await storage.removeItem(KEY_PREFIX + id);
      savedStudies.delete(id);
    }
  };

  return {
    loadState: async () => {
      const records = await readRecords(storage).catch(() => null);
      const indexed = records?.indexed ?? {};
      Object.values(indexed).forEach(study =>
        savedStudies.set(study.id, study),
      );
      const recovered = await recoverUnindexedStudies(files, indexed);
      const isIndexUnreadable =
        !records || records.unreadableIds.some(id => id in recovered);
      return {indexed, recovered, isIndexUnreadable};
    },

    saveState: async ({indexed}) => {
      for (const id of new Set([
        ...Object.keys(indexed),
        ...savedStudies.keys(),
      ])) {
        if (indexed[id] !== savedStudies.get(id)) {
          await writeRecord(id, indexed[id]);
        }
      }
    },
  };
};

import type {IStorageService} from '../../services/storage';

export const storageStandIn: IStorageService = {
  getItem: async key => localStorage.getItem(key),
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  getAllKeys: async () => Object.keys(localStorage),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

import {createBillingStandIn} from '../../../dev/billingStandIn';
import {createEmitter} from '../../../dev/emitter';
import {createAppStore} from '../../../store/createAppStore';

/** What survives a restart: storage values by key, and file contents by path. */
export const createDisk = (values = {}, files = {}) => ({
  values: {...values},
  files: {...files},
});

const createStorage = ({values}) => ({
  getItem: async key => values[key] ?? null,
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, values[key] ?? null])),
  getAllKeys: async () => Object.keys(values),
  setItem: async (key, value) => {
    values[key] = value;
  },
  removeItem: async key => delete values[key],
});

const createFiles = ({files}) => ({
  createDirectory: async () => {},
  listFiles: async directory =>
    Object.keys(files)
      .filter(path => path.startsWith(`${directory}/`))
      .map(path => ({
        name: path.slice(directory.length + 1),
        modifiedAt: new Date(0),
      })),
  readBase64: async path =>
    files[path] ?? Promise.reject(new Error(`ENOENT: ${path}`)),
  writeBase64: async (path, base64) => {
    files[path] = base64;
  },
  moveFile: async (sourcePath, destinationPath) => {
    files[destinationPath] = files[sourcePath];
    delete files[sourcePath];
  },
  deleteFile: async path => delete files[path],
  getFileUri: async path => (path in files ? `file:///${path}` : null),
});

export const createMemoryServices = ({
  disk = createDisk(),
  plan = 'permanent',
  billingBehavior,
} = {}) => {
  const billing = createBillingStandIn(plan, billingBehavior);
  const foregroundChanges = createEmitter();
  const services = {
    billing: billing.service,
    camera: {
      getAccess: async () => 'granted',
      requestAccess: async () => 'granted',
    },
    device: {
      getFreeBytes: async () => 1e9,
      setKeepAwake: () => {},
      isForeground: () => true,
      onForegroundChange: foregroundChanges.subscribe,
    },
    files: createFiles(disk),
    storage: createStorage(disk),
    getCurrentDate: () => new Date(),
  };
  return {
    services,
    disk,
    billing: billing.controls,
    setForeground: foregroundChanges.emit,
  };
};

/** Starts the store as a launch does. The test must use fake timers. */
export const launchStore = async ({patchServices, ...options} = {}) => {
  const environment = createMemoryServices(options);
  patchServices?.(environment.services);
  const {store, ready} = createAppStore(environment.services);
  await Promise.all([
    ready,
    jest.advanceTimersByTimeAsync(options.launchDurationMs ?? 50),
  ]);
  return {
    ...environment,
    dispatch: store.dispatch,
    readState: (selector, ...args) => selector(store.getState(), ...args),
  };
};

export const rejectCall = () => Promise.reject(new Error('Injected failure.'));

export const formatRecord = data => JSON.stringify({version: 1, data});

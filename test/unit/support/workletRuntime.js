import vm from 'node:vm';

// A separate global scope, as on a phone: it has no module or browser globals.
const context = vm.createContext({});
const compiledByHash = new Map();
const nativeValues = new WeakSet();

/** The source file of every worklet that has run. */
export const executedFiles = new Set();

/** Marks a value that native code makes available in every runtime. */
export const markNative = value => {
  nativeValues.add(value);
  return value;
};

const isPlainData = value =>
  Array.isArray(value) ||
  (value?.constructor === Object &&
    !value._isReanimatedSharedValue &&
    value !== global.SkiaApi);

const isOnlyScheduled = (name, code) => {
  const body = code
    .replace(/const\{[^}]*\}=this\.__closure;/, '')
    .replaceAll(`scheduleOnRN(${name}`, '');
  return !new RegExp(`\\b${name}\\b`).test(body);
};

const transferValue = (value, name) => {
  if (nativeValues.has(value)) {
    return value;
  }
  if (typeof value === 'function') {
    return deserializeWorklet(value, name);
  }
  if (!isPlainData(value)) {
    return value;
  }
  const copy = Array.isArray(value) ? [] : {};
  for (const [key, item] of Object.entries(value)) {
    copy[key] = transferValue(item, `${name}.${key}`);
  }
  return copy;
};

/**
 * Rebuilds `worklet` from its serialized code and closure alone. Throws if it can
 * reach a plain function other than through `scheduleOnRN`, on any branch.
 */
export function deserializeWorklet(worklet, name = worklet.name) {
  const {
    __workletHash: hash,
    __initData: initData,
    __closure: closure,
  } = worklet;
  if (!hash) {
    throw new Error(`"${name}" is not a worklet.`);
  }
  if (!compiledByHash.has(hash)) {
    compiledByHash.set(hash, vm.runInContext(`(${initData.code})`, context));
  }
  const entries = Object.entries(closure).map(([key, value]) => [
    key,
    isOnlyScheduled(key, initData.code) ? value : transferValue(value, key),
  ]);
  const receiver = {__closure: Object.fromEntries(entries)};
  const runWorklet = (...args) => {
    executedFiles.add(initData.location);
    return compiledByHash.get(hash).apply(receiver, args);
  };
  // Reanimated's hooks read their dependencies from the worklet's properties.
  return Object.assign(runWorklet, worklet);
}

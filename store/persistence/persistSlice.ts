import type {Dispatch, Reducer} from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import {persistReducer} from 'redux-persist';
import {recordWriteResult} from '../runtime';

const WRITE_THROTTLE_MS = 50;

export interface IRepository<State> {
  /** Never rejects; it resolves to what could be read. */
  loadState(): Promise<State>;
  saveState(state: State): Promise<void>;
}

/**
 * redux-persist schedules the reads and writes. Serialization and failures are
 * the repository's, because by default redux-persist overwrites data that it
 * failed to read and resolves `flush()` after a failed write.
 */
export const persistSlice = <State extends object>(
  slice: {name: string; reducer: Reducer<State>},
  repository: IRepository<State>,
  dispatch: Dispatch,
) => {
  const runInOrder = pLimit(1);
  const reportResult = (hasFailed: boolean) =>
    dispatch(recordWriteResult({sliceName: slice.name, hasFailed}));
  const config = {
    key: slice.name,
    // The default timeout replaces the result of a slow read with defaults.
    timeout: 0,
    // A slider drag would otherwise write on every step.
    throttle: WRITE_THROTTLE_MS,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: repository.loadState,
      // redux-persist keeps mutating `stagedState`, so it is copied.
      setItem: (_key: string, stagedState: State) =>
        runInOrder(repository.saveState, {...stagedState}).then(
          () => reportResult(false),
          () => reportResult(true),
        ),
      removeItem: () =>
        Promise.reject(new Error(`Slice "${slice.name}" cannot be purged.`)),
    },
  };
  return persistReducer(config, slice.reducer);
};

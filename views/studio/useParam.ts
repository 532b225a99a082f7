import {useCallback} from 'react';
import type {ModeParams} from '../../domain/modeParams';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {selectParams, updateParams} from '../../store/session';

/** Returns one mode parameter and its setter. */
export const useParam = <Name extends keyof ModeParams>(name: Name) => {
  const dispatch = useStoreDispatch();
  const value = useStoreSelector(state => selectParams(state)[name]);
  const setValue = useCallback(
    (nextValue: ModeParams[Name]) => {
      dispatch(updateParams({[name]: nextValue}));
    },
    [dispatch, name],
  );
  return [value, setValue] as const;
};

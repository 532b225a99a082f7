import {useDispatch, useSelector} from 'react-redux';
import type {IAppState, StoreDispatch} from './types';

export const useStoreDispatch = useDispatch.withTypes<StoreDispatch>();
export const useStoreSelector = useSelector.withTypes<IAppState>();

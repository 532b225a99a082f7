import {createContext, useContext} from 'react';
import type {LiveFeed} from '../rendering/liveFeed';
import type {IAppServices} from '../services/appServices';

export interface IAppContext {
  services: IAppServices;
  liveFeed: LiveFeed;
}

export const AppContext = createContext<IAppContext | null>(null);

const useAppContext = (): IAppContext => {
  const context = useContext(AppContext);
  if (!context) {
    throw new Error(
      'AppContext is missing; wrap the screen with decorateScreen.',
    );
  }
  return context;
};

export const useServices = () => useAppContext().services;
export const useLiveFeed = () => useAppContext().liveFeed;

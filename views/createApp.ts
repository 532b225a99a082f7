import {createLiveFeed} from '../rendering/liveFeed';
import type {IAppServices} from '../services/appServices';
import type {Route} from '../services/navigator';
import {createAppStore} from '../store/createAppStore';
import {selectHasSource} from '../store/selectors';
import {createScreens} from './screens';

/** Builds the whole app from the services that an entry point provides. */
export const createApp = (services: IAppServices) => {
  const {store, ready} = createAppStore(services);
  return {
    store,
    screens: createScreens(store, {services, liveFeed: createLiveFeed()}),
    getInitialRoute: async (): Promise<Route> => {
      await ready;
      return {
        name: selectHasSource(store.getState()) ? 'studio' : 'permissionGate',
        props: {},
      };
    },
  };
};

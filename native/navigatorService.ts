import {BackHandler} from 'react-native';
import {Navigation} from 'react-native-navigation';
import type {INavigatorService} from '../services/navigator';

const MODAL_ID_PREFIX = 'modal-';

export const createNavigatorService = (): INavigatorService => {
  let layoutCount = 0;
  let stackId = '';

  return {
    setRoot: async ({name, props}) => {
      stackId = `stack-${++layoutCount}`;
      await Navigation.setRoot({
        root: {
          stack: {
            id: stackId,
            children: [{component: {name, passProps: props}}],
          },
        },
      });
    },
    pushScreen: async ({name, props}) => {
      await Navigation.push(stackId, {component: {name, passProps: props}});
    },
    showModal: async ({name, props}) => {
      const id = `${MODAL_ID_PREFIX}${++layoutCount}`;
      await Navigation.showModal({component: {id, name, passProps: props}});
    },
    closeScreen: async componentId => {
      await (componentId.startsWith(MODAL_ID_PREFIX)
        ? Navigation.dismissModal(componentId)
        : Navigation.pop(componentId));
    },
    onVisibilityChange: (componentId, listener) => {
      const subscription = Navigation.events().registerComponentListener(
        {
          // `willAppear` lets the picture draw during the transition.
          componentWillAppear: () => listener(true),
          componentDidAppear: () => listener(true),
          componentDidDisappear: () => listener(false),
        },
        componentId,
      );
      return () => subscription.remove();
    },
    onBackPress: handler => {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        handler,
      );
      return () => subscription.remove();
    },
  };
};

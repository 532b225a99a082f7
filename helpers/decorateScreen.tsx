import type {ComponentType, FC} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {TextProvider} from '../i18n/TextProvider';
import type {IScreenInstanceProps} from '../services/navigator';
import type {AppStore} from '../store/createAppStore';
import {AppContext, type IAppContext} from './appContext';
import {ScreenProvider} from './ScreenProvider';

/** Each screen is a separate React root, so each needs all the providers. */
export const decorateScreen =
  <Props extends object>(
    Screen: ComponentType<Props>,
    store: AppStore,
    context: IAppContext,
  ): FC<Props & IScreenInstanceProps> =>
  props => (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <TextProvider>
            <AppContext value={context}>
              <ScreenProvider componentId={props.componentId}>
                <Screen {...props} />
              </ScreenProvider>
            </AppContext>
          </TextProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );

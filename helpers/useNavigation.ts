import {useMemo} from 'react';
import type {Route} from '../services/navigator';
import {useServices} from './appContext';
import {useScreen} from './ScreenProvider';
import {useExclusiveTask} from './useExclusiveTask';

/** Navigation commands for the current screen, ignored during a transition. */
export const useNavigation = () => {
  const {navigator} = useServices();
  const {componentId} = useScreen();
  const {runTask} = useExclusiveTask();
  return useMemo(
    () => ({
      pushScreen: (route: Route) => runTask(() => navigator.pushScreen(route)),
      showModal: (route: Route) => runTask(() => navigator.showModal(route)),
      closeScreen: () => runTask(() => navigator.closeScreen(componentId)),
      compareWithLive: (studyId: string) =>
        runTask(() =>
          navigator.pushScreen({
            name: 'compare',
            props: {initialSources: [{kind: 'study', studyId}, {kind: 'live'}]},
          }),
        ),
    }),
    [navigator, componentId, runTask],
  );
};

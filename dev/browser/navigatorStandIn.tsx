import {useSyncExternalStore, type ComponentType, type FC} from 'react';
import type {
  INavigatorService,
  IScreenInstanceProps,
  Route,
  ScreenTable,
} from '../../services/navigator';
import {createEmitter} from '../emitter';

interface IStackEntry extends IScreenInstanceProps {
  route: Route;
}

/** One stack for screens and modals. The Escape key is the system Back action. */
export const createNavigatorStandIn = () => {
  const stackChanges = createEmitter();
  const backHandlers = new Set<() => boolean>();
  let stack: IStackEntry[] = [];
  let entryCount = 0;

  const createEntry = (route: Route) => ({
    route,
    componentId: `screen-${++entryCount}`,
  });
  const isTopmost = (componentId: string) =>
    stack.at(-1)?.componentId === componentId;
  const setStack = async (nextStack: IStackEntry[]) => {
    stack = nextStack;
    stackChanges.emit();
  };

  const service: INavigatorService = {
    setRoot: route => setStack([createEntry(route)]),
    pushScreen: route => setStack([...stack, createEntry(route)]),
    showModal: route => setStack([...stack, createEntry(route)]),
    closeScreen: componentId =>
      setStack(stack.filter(entry => entry.componentId !== componentId)),
    onVisibilityChange: (componentId, listener) =>
      stackChanges.subscribe(() => listener(isTopmost(componentId))),
    onBackPress: handler => {
      backHandlers.add(handler);
      return () => backHandlers.delete(handler);
    },
  };

  const pressBack = () => {
    const wasHandled = [...backHandlers].reverse().some(handler => handler());
    if (!wasHandled && stack.length > 1) {
      setStack(stack.slice(0, -1));
    }
  };
  // The capture phase, because a text input stops the event's propagation.
  window.addEventListener(
    'keydown',
    event => event.key === 'Escape' && pressBack(),
    {capture: true},
  );

  const ScreenStack: FC<{screens: ScreenTable}> = ({screens}) =>
    useSyncExternalStore(stackChanges.subscribe, () => stack).map(
      ({route, componentId}) => {
        const Screen = screens[
          route.name
        ] as ComponentType<IScreenInstanceProps>;
        return (
          <div
            key={componentId}
            className="screen"
            inert={!isTopmost(componentId)}>
            <Screen {...route.props} componentId={componentId} />
          </div>
        );
      },
    );

  return {service, pressBack, ScreenStack};
};

import type {ComponentType} from 'react';
import type {PaneSource} from '../domain/comparePane';
import type {Unsubscribe} from './subscription';

export interface IRouteProps {
  permissionGate: object;
  studio: object;
  compare: {initialSources: [PaneSource, PaneSource]};
  paneSourcePicker: {
    selectedSource: PaneSource;
    onSelect: (source: PaneSource) => void;
  };
  studies: object;
  studyViewer: {studyId: string};
  /** `onUnlocked` runs after the paywall closes with Full Studio active. */
  paywall: {onUnlocked?: () => void};
  settings: object;
}

export type ScreenName = keyof IRouteProps;

export type Route = {
  [Name in ScreenName]: {name: Name; props: IRouteProps[Name]};
}[ScreenName];

/** The navigator adds these props to every screen. */
export interface IScreenInstanceProps {
  componentId: string;
}

export type ScreenTable = {
  [Name in ScreenName]: ComponentType<IRouteProps[Name] & IScreenInstanceProps>;
};

/** Commands resolve when their transition ends. Covered screens stay mounted. */
export interface INavigatorService {
  setRoot(route: Route): Promise<void>;
  /** Pushes on the root stack; not for use while a modal is open. */
  pushScreen(route: Route): Promise<void>;
  /** Opens a full-screen modal, also above another modal. */
  showModal(route: Route): Promise<void>;
  /** Pops or dismisses the screen, according to how it was opened. */
  closeScreen(componentId: string): Promise<void>;
  /** A screen is visible when it mounts. */
  onVisibilityChange(
    componentId: string,
    listener: (isVisible: boolean) => void,
  ): Unsubscribe;
  /**
   * Intercepts the system Back action, newest handler first. Unless one returns
   * true, the topmost screen closes.
   */
  onBackPress(handler: () => boolean): Unsubscribe;
}

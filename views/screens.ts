import {decorateScreen} from '../helpers/decorateScreen';
import type {IAppContext} from '../helpers/appContext';
import type {ScreenTable} from '../services/navigator';
import type {AppStore} from '../store/createAppStore';
import {CompareScreen} from './compare/CompareScreen';
import {PaneSourcePickerScreen} from './compare/PaneSourcePickerScreen';
import {PaywallScreen} from './paywall/PaywallScreen';
import {PermissionGateScreen} from './permission-gate/PermissionGateScreen';
import {SettingsScreen} from './settings/SettingsScreen';
import {StudiesScreen} from './studies/StudiesScreen';
import {StudyViewerScreen} from './studies/StudyViewerScreen';
import {StudioScreen} from './studio/StudioScreen';

export const createScreens = (
  store: AppStore,
  context: IAppContext,
): ScreenTable => ({
  permissionGate: decorateScreen(PermissionGateScreen, store, context),
  studio: decorateScreen(StudioScreen, store, context),
  compare: decorateScreen(CompareScreen, store, context),
  paneSourcePicker: decorateScreen(PaneSourcePickerScreen, store, context),
  studies: decorateScreen(StudiesScreen, store, context),
  studyViewer: decorateScreen(StudyViewerScreen, store, context),
  paywall: decorateScreen(PaywallScreen, store, context),
  settings: decorateScreen(SettingsScreen, store, context),
});

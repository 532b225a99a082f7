import {createRoot} from 'react-dom/client';
import {createApp} from '../../views/createApp';
import {createBillingStandIn} from '../billingStandIn';
import {BareCanvas} from './BareCanvas';
import {createCameraStandIn} from './camera/cameraStandIn';
import {createDeviceStandIn} from './deviceStandIn';
import {createFilesStandIn} from './filesStandIn';
import {createNavigatorStandIn} from './navigatorStandIn';
import {photoImportStandIn} from './photoImportStandIn';
import {readQueryOptions} from './queryOptions';
import {storageStandIn} from './storageStandIn';

const STORE_BEHAVIORS = {
  online: {},
  offline: {fails: true},
  hanging: {delayMs: 24 * 60 * 60 * 1000},
};

export const mountApp = async (): Promise<void> => {
  const options = readQueryOptions();
  const billing = createBillingStandIn(
    options.plan,
    STORE_BEHAVIORS[options.store],
  );
  const camera = await createCameraStandIn(options);
  const device = createDeviceStandIn();
  const files = createFilesStandIn();
  const navigator = createNavigatorStandIn();
  const root = createRoot(document.getElementById('root') as HTMLElement);

  const {store, screens, getInitialRoute} = createApp({
    billing: billing.service,
    camera: camera.service,
    device: device.service,
    files,
    navigator: navigator.service,
    photoImport: photoImportStandIn,
    storage: storageStandIn,
    getCurrentDate: () => new Date(),
  });

  // For tests and the browser console; the app's screens know nothing of it.
  Object.assign(window, {
    devControls: {
      billing: billing.controls,
      camera: camera.controls,
      device: device.controls,
      pressBack: navigator.pressBack,
      files,
      storage: storageStandIn,
      store,
    },
  });

  await navigator.service.setRoot(await getInitialRoute());
  root.render(
    options.view === 'bareCanvas' ? (
      <BareCanvas camera={camera.service} />
    ) : (
      <navigator.ScreenStack screens={screens} />
    ),
  );
};

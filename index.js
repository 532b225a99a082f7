import {createNativeServices} from './native/nativeServices';
import {registerApp} from './native/registerApp';
import {createApp} from './views/createApp';

// See docs/billing.md for connecting the stores' billing.
const billing = null;
const services = createNativeServices(billing);

registerApp(createApp(services), services.navigator);

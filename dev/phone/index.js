import {createNativeServices} from '../../native/nativeServices';
import {registerApp} from '../../native/registerApp';
import {createApp} from '../../views/createApp';
import {createBillingStandIn} from '../billingStandIn';

const services = createNativeServices(createBillingStandIn('none').service);

registerApp(createApp(services), services.navigator);

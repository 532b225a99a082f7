import {addDays} from 'date-fns/addDays';
import type {StoreEntitlement} from '../domain/entitlement';
import type {BillingService, Product} from '../services/billing';
import {createEmitter} from './emitter';

export const PLANS = [
  'none',
  'trial',
  'monthly',
  'yearly',
  'permanent',
] as const;
type Plan = (typeof PLANS)[number];

const PLAN_DURATION_DAYS = {
  none: null,
  trial: 7,
  monthly: 30,
  yearly: 365,
  permanent: null,
};

const PRODUCTS: Product[] = [
  {
    id: 'full-studio.monthly',
    kind: 'monthly',
    localizedPrice: '$2.99',
    trialEligible: true,
  },
  {
    id: 'full-studio.yearly',
    kind: 'yearly',
    localizedPrice: '$17.99',
    trialEligible: true,
  },
  {
    id: 'full-studio.permanent',
    kind: 'permanent',
    localizedPrice: '$39.99',
    trialEligible: false,
  },
];

const createEntitlement = (plan: Plan): StoreEntitlement => {
  const durationDays = PLAN_DURATION_DAYS[plan];
  return {
    fullStudio: plan !== 'none',
    kind: plan,
    expiresAt:
      durationDays === null
        ? null
        : addDays(new Date(), durationDays).toISOString(),
  };
};

const DEFAULT_BEHAVIOR = {delayMs: 0, fails: false, cancels: false};
type Behavior = typeof DEFAULT_BEHAVIOR;

/** An in-memory app store. `controls` changes what it holds and how it responds. */
export const createBillingStandIn = (
  initialPlan: Plan,
  initialBehavior: Partial<Behavior> = {},
) => {
  const changes = createEmitter<StoreEntitlement>();
  const behavior = {...DEFAULT_BEHAVIOR, ...initialBehavior};
  const callLog: string[] = [];
  let entitlement = createEntitlement(initialPlan);
  let hasSubscribed = initialPlan !== 'none';

  const getCurrentEntitlement = () =>
    entitlement.expiresAt && Date.parse(entitlement.expiresAt) <= Date.now()
      ? createEntitlement('none')
      : entitlement;

  const sendResponse = async <Response>(
    callName: string,
    response: Response,
  ) => {
    const {delayMs, fails} = behavior;
    callLog.push(callName);
    await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    if (fails) {
      throw new Error(
        `The billing stand-in is configured to fail ${callName}.`,
      );
    }
    return response;
  };

  const listProducts = () =>
    PRODUCTS.map(product => ({
      ...product,
      trialEligible: product.trialEligible && !hasSubscribed,
    }));

  const service: BillingService = {
    getProducts: () => sendResponse('getProducts', listProducts()),
    getEntitlements: () =>
      sendResponse('getEntitlements', getCurrentEntitlement()),
    restore: () => sendResponse('restore', getCurrentEntitlement()),
    openManageSubscription: () =>
      sendResponse('openManageSubscription', undefined),
    onEntitlementChanged: changes.subscribe,
    purchase: async productId => {
      const product = await sendResponse(
        'purchase',
        listProducts().find(({id}) => id === productId),
      );
      if (!product) {
        throw new Error(`Unknown productId "${productId}".`);
      }
      if (behavior.cancels) {
        return {status: 'cancelled'};
      }
      entitlement = createEntitlement(
        product.trialEligible ? 'trial' : product.kind,
      );
      hasSubscribed = true;
      return {status: 'purchased', entitlement};
    },
  };

  const controls = {
    callLog,
    setBehavior: (changedBehavior: Partial<Behavior>) =>
      Object.assign(behavior, changedBehavior),
    /** Changes what the store holds without notifying the app. */
    setPlan: (plan: Plan, overrides: Partial<StoreEntitlement> = {}) => {
      entitlement = {...createEntitlement(plan), ...overrides};
    },
    emitChange: () => changes.emit(getCurrentEntitlement()),
  };

  return {service, controls};
};

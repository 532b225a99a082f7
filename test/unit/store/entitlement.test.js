import {purchaseProduct, restorePurchases} from '../../../store/billingActions';
import {selectEntitlement} from '../../../store/entitlement';
import {selectActiveMode, selectHasFullStudio} from '../../../store/selectors';
import {setActiveMode} from '../../../store/session';
import {createDisk, formatRecord, launchStore} from '../support/memoryServices';

jest.useFakeTimers();

const DAY_MS = 86_400_000;
const formatRelativeDate = dayCount =>
  new Date(Date.now() + dayCount * DAY_MS).toISOString();

const launchOffline = (kind, cacheAgeDays) => {
  const entitlement = {
    fullStudio: true,
    kind,
    expiresAt: formatRelativeDate(-1),
    lastVerifiedAt: formatRelativeDate(-cacheAgeDays),
  };
  return launchStore({
    disk: createDisk({entitlement: formatRecord(entitlement)}),
    billingBehavior: {fails: true},
  });
};

const dispatchAndWait = async (app, action) => {
  const [result] = await Promise.all([
    app.dispatch(action),
    jest.advanceTimersByTimeAsync(10),
  ]);
  return result;
};

test.each([
  ['monthly', 6.9, true],
  ['trial', 6.9, true],
  ['monthly', 7.1, false],
  ['yearly', 10, false],
  ['monthly', -0.9, true],
  ['monthly', -1.1, false],
  ['permanent', 4000, true],
  ['permanent', -30, true],
])(
  'offline, a %s cache verified %d days ago gives Full Studio: %s',
  async (kind, cacheAgeDays, expected) => {
    expect(
      (await launchOffline(kind, cacheAgeDays)).readState(selectHasFullStudio),
    ).toBe(expected);
  },
);

test('a cache that ends while the app is open falls back to Mirror', async () => {
  const app = await launchOffline('monthly', 6.9);
  app.dispatch(setActiveMode('fog'));
  expect(app.readState(selectActiveMode)).toBe('fog');
  await jest.advanceTimersByTimeAsync(0.11 * DAY_MS);
  expect(app.readState(selectActiveMode)).toBe('mirror');
});

test.each([
  ['lapsed', 1, false],
  ['renewed', 31, true],
])(
  'a subscription that %s is detected when expiresAt passes',
  async (_name, storeExpiryDays, expected) => {
    const app = await launchStore({plan: 'none'});
    app.billing.setPlan('monthly', {expiresAt: formatRelativeDate(1)});
    app.billing.emitChange();
    app.billing.setPlan('monthly', {
      expiresAt: formatRelativeDate(storeExpiryDays),
    });
    await jest.advanceTimersByTimeAsync(DAY_MS + 100);
    expect(app.billing.callLog).toEqual(['getEntitlements', 'getEntitlements']);
    expect(app.readState(selectHasFullStudio)).toBe(expected);
  },
);

test('the store is checked on return to the foreground', async () => {
  const app = await launchStore({plan: 'yearly'});
  app.billing.setPlan('none');
  app.setForeground(true);
  await jest.advanceTimersByTimeAsync(10);
  expect(app.readState(selectHasFullStudio)).toBe(false);
});

test('a late response does not undo a newer purchase', async () => {
  const app = await launchStore({
    plan: 'none',
    billingBehavior: {delayMs: 60_000},
  });
  app.billing.setBehavior({delayMs: 0});
  await dispatchAndWait(app, purchaseProduct('full-studio.permanent'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.readState(selectEntitlement).kind).toBe('permanent');
});

test('a failed restore leaves the cache unchanged', async () => {
  const app = await launchOffline('monthly', 2);
  const cachedEntitlement = app.readState(selectEntitlement);
  expect(await dispatchAndWait(app, restorePurchases())).toBe('failed');
  expect(app.readState(selectEntitlement)).toEqual(cachedEntitlement);
});

test('a build without billing starts and reports a failed restore', async () => {
  const app = await launchStore({
    patchServices: services => Object.assign(services, {billing: null}),
  });
  expect(await dispatchAndWait(app, restorePurchases())).toBe('failed');
});

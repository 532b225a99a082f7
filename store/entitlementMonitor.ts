import type {Dispatch} from '@reduxjs/toolkit';
import {
  getRecheckDelayMs,
  type Entitlement,
  type StoreEntitlement,
} from '../domain/entitlement';
import type {IAppServices} from '../services/appServices';
import {setEntitlement} from './entitlement';
import {setEntitlementTime} from './runtime';

/** Keeps the cached entitlement current without ever blocking on the store. */
export const createEntitlementMonitor = (
  {billing, getCurrentDate}: IAppServices,
  dispatch: Dispatch,
  getCachedEntitlement: () => Entitlement,
) => {
  let recheckTimer: ReturnType<typeof setTimeout> | undefined;
  let latestSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  const monitor = {
    /** Evaluates the cache at once, then asks the store in the background. */
    checkEntitlement(): void {
      dispatch(setEntitlementTime(getCurrentDate().getTime()));
      monitor.scheduleRecheck();
      const sequenceNumber = ++latestSequenceNumber;
      billing?.getEntitlements().then(
        entitlement => monitor.applyEntitlement(entitlement, sequenceNumber),
        // An unreachable store leaves the cache in force.
        () => {},
      );
    },

    /** Ignores a response whose request began before the cached one arrived. */
    applyEntitlement(
      entitlement: StoreEntitlement,
      sequenceNumber = ++latestSequenceNumber,
    ): void {
      if (sequenceNumber > appliedSequenceNumber) {
        appliedSequenceNumber = sequenceNumber;
        dispatch(
          setEntitlement({
            ...entitlement,
            lastVerifiedAt: getCurrentDate().toISOString(),
          }),
        );
        monitor.scheduleRecheck();
      }
    },

    scheduleRecheck(): void {
      clearTimeout(recheckTimer);
      const delayMs = getRecheckDelayMs(
        getCachedEntitlement(),
        getCurrentDate().getTime(),
      );
      if (delayMs !== null) {
        recheckTimer = setTimeout(monitor.checkEntitlement, delayMs);
      }
    },
  };
  return monitor;
};

export type EntitlementMonitor = ReturnType<typeof createEntitlementMonitor>;

import {millisecondsInDay} from 'date-fns/constants';
import {z} from 'zod';

const CACHE_LIFETIME_MS = 7 * millisecondsInDay;
const MAX_CLOCK_SKEW_MS = millisecondsInDay;

const fieldsSchema = z.object({
  fullStudio: z.boolean().catch(false),
  kind: z
    .enum(['none', 'trial', 'monthly', 'yearly', 'permanent'])
    .catch('none'),
  expiresAt: z.iso.datetime({offset: true}).nullable().catch(null),
  lastVerifiedAt: z.iso.datetime().catch(new Date(0).toISOString()),
});

export const NO_ENTITLEMENT = fieldsSchema.parse({});
export const entitlementSchema = fieldsSchema.catch(NO_ENTITLEMENT);

export type Entitlement = z.infer<typeof entitlementSchema>;

/** What the app store reports; the app adds the time of the check. */
export type StoreEntitlement = Omit<Entitlement, 'lastVerifiedAt'>;

/** `expiresAt` is ignored, because the subscription may have renewed offline. */
export const isEntitlementActive = (
  entitlement: Entitlement,
  nowMs: number,
): boolean => {
  const cacheAgeMs = nowMs - Date.parse(entitlement.lastVerifiedAt);
  const isCacheValid =
    cacheAgeMs >= -MAX_CLOCK_SKEW_MS && cacheAgeMs < CACHE_LIFETIME_MS;
  return (
    entitlement.fullStudio && (entitlement.kind === 'permanent' || isCacheValid)
  );
};

/** Returns the time until the subscription or its cache expires, if one will. */
export const getRecheckDelayMs = (
  entitlement: Entitlement,
  nowMs: number,
): number | null => {
  if (
    entitlement.kind === 'permanent' ||
    !isEntitlementActive(entitlement, nowMs)
  ) {
    return null;
  }
  const cacheDelayMs =
    Date.parse(entitlement.lastVerifiedAt) + CACHE_LIFETIME_MS - nowMs;
  const expiryDelayMs = entitlement.expiresAt
    ? Date.parse(entitlement.expiresAt) - nowMs
    : 0;
  return expiryDelayMs > 0
    ? Math.min(expiryDelayMs, cacheDelayMs)
    : cacheDelayMs;
};

import type {StoreEntitlement} from '../domain/entitlement';
import type {Unsubscribe} from './subscription';

export interface Product {
  id: string;
  kind: 'monthly' | 'yearly' | 'permanent';
  localizedPrice: string;
  trialEligible: boolean;
}

export type PurchaseResult =
  {status: 'purchased'; entitlement: StoreEntitlement} | {status: 'cancelled'};

/** The app store's billing. Every call rejects if the store is unreachable. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlements(): Promise<StoreEntitlement>;
  openManageSubscription(): Promise<void>;
  onEntitlementChanged(
    listener: (entitlement: StoreEntitlement) => void,
  ): Unsubscribe;
}

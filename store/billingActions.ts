import type {BillingService, Product} from '../services/billing';
import type {AsyncAction, IThunkContext} from './types';

const requireBilling = ({services}: IThunkContext): BillingService => {
  if (!services.billing) {
    throw new Error('services.billing is null in this build.');
  }
  return services.billing;
};

export const loadProducts =
  (): AsyncAction<Product[]> => async (_dispatch, _getState, context) =>
    requireBilling(context).getProducts();

export const purchaseProduct =
  (productId: string): AsyncAction =>
  async (_dispatch, _getState, context) => {
    const result = await requireBilling(context).purchase(productId);
    if (result.status === 'purchased') {
      context.entitlementMonitor.applyEntitlement(result.entitlement);
    }
  };

type RestoreOutcome = 'restored' | 'nothingToRestore' | 'failed';

export const restorePurchases =
  (): AsyncAction<RestoreOutcome> => async (_dispatch, _getState, context) => {
    try {
      const entitlement = await requireBilling(context).restore();
      if (!entitlement.fullStudio) {
        return 'nothingToRestore';
      }
      context.entitlementMonitor.applyEntitlement(entitlement);
      return 'restored';
    } catch {
      return 'failed';
    }
  };

export const openManageSubscription =
  (): AsyncAction => async (_dispatch, _getState, context) =>
    requireBilling(context).openManageSubscription();

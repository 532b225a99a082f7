import {useEffect, useState} from 'react';
import type {Product} from '../../services/billing';
import {loadProducts} from '../../store/billingActions';
import {useStoreDispatch} from '../../store/hooks';

const LOAD_TIMEOUT_MS = 15_000;

/** `products` is null while loading, and empty if the store is unavailable. */
export const useProducts = () => {
  const dispatch = useStoreDispatch();
  const [products, setProducts] = useState<Product[] | null>(null);
  const isLoading = products === null;

  useEffect(() => {
    if (!isLoading) {
      return;
    }
    let isCurrent = true;
    const timer = setTimeout(() => setProducts([]), LOAD_TIMEOUT_MS);
    dispatch(loadProducts())
      .catch(() => [])
      .then(loadedProducts => isCurrent && setProducts(loadedProducts));
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, isLoading]);

  return {products, reloadProducts: () => setProducts(null)};
};

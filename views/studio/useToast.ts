import {useEffect, useState} from 'react';

const TOAST_DURATION_MS = 5000;

export interface IToast {
  text: string;
  action?: {label: string; onPress: () => void};
}

export type ShowToast = (toast: IToast) => void;

export const useToast = () => {
  const [toast, setToast] = useState<IToast | null>(null);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);
  return {toast, setToast};
};

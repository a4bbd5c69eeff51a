import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {buyExplorer, fetchPrice, restorePurchases} from '../redux/actions/purchaseActions';
import {useAppDispatch} from '../redux/hooks';
import type {BillingStatus} from '../services/device/billing';

export type PurchaseProblem =
  Exclude<BillingStatus, 'purchased' | 'cancelled'> | 'priceUnavailable';

type Operation = 'loadingPrice' | 'buying' | 'restoring';

export interface PurchaseFlow {
  price: string | null;
  /** The store call in progress. */
  operation: Operation | null;
  /** Why the last call did not unlock Explorer. */
  problem: PurchaseProblem | null;
  loadPrice(): void;
  buy(): void;
  restore(): void;
}

export function usePurchaseFlow(): PurchaseFlow {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const [price, setPrice] = useState<string | null>(null);
  const [operation, setOperation] = useState<Operation | null>('loadingPrice');
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);

  const loadPrice = useCallback(async () => {
    setOperation('loadingPrice');
    setProblem(null);
    const storePrice = await dispatch(fetchPrice());
    setPrice(storePrice);
    setProblem(storePrice === null ? 'priceUnavailable' : null);
    setOperation(null);
  }, [dispatch]);

  useEffect(() => {
    loadPrice();
  }, [loadPrice]);

  async function trackRequest(name: Operation, request: Promise<BillingStatus>): Promise<void> {
    setOperation(name);
    setProblem(null);
    const status = await request;
    setOperation(null);
    if (status === 'purchased') {
      haptics.playFeedback('success');
    } else if (status !== 'cancelled') {
      haptics.playFeedback('warning');
      setProblem(status);
    }
  }

  return {
    price,
    operation,
    problem,
    loadPrice,
    buy: () => trackRequest('buying', dispatch(buyExplorer())),
    restore: () => trackRequest('restoring', dispatch(restorePurchases())),
  };
}

import type { Billing, BillingStatus } from '@/application/ports/billing';

const STATUS_BY_RESULT = {
  success: { state: 'active', purchaseRef: 'fake-purchase' },
  none: { state: 'none' },
  pending: { state: 'pending' },
  refused: { state: 'failed', error: 'purchase-refused' },
  unavailable: { state: 'failed', error: 'store-unavailable' },
} satisfies Record<string, BillingStatus>;

type FakeResult = keyof typeof STATUS_BY_RESULT;

interface FakeBillingOptions {
  buyResult?: FakeResult;
  restoreResult?: FakeResult;
  /** Defaults to 'unavailable', which leaves a cached entitlement as it is. */
  statusResult?: FakeResult;
  /** The duration of `buy` and `restore`. */
  delayMs?: number;
}

/** After a successful or pending `buy`, `getStatus` and `restore` report that purchase. */
export function createFakeBilling({
  buyResult = 'success',
  restoreResult = 'none',
  statusResult = 'unavailable',
  delayMs = 200,
}: FakeBillingOptions = {}): Billing {
  let purchaseResult: FakeResult | null = null;

  function waitForDelay(): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, delayMs));
  }

  return {
    getStatus: () => Promise.resolve(STATUS_BY_RESULT[purchaseResult ?? statusResult]),
    buy: async () => {
      await waitForDelay();
      if (buyResult === 'success' || buyResult === 'pending') purchaseResult = buyResult;
      return STATUS_BY_RESULT[buyResult];
    },
    restore: async () => {
      await waitForDelay();
      return STATUS_BY_RESULT[purchaseResult ?? restoreResult];
    },
  };
}

function readResultParameter(parameters: URLSearchParams, name: string): FakeResult | undefined {
  const value = parameters.get(name);
  if (value === null) return undefined;
  if (value in STATUS_BY_RESULT) return value as FakeResult;
  throw new Error(`Scenario parameter "${name}" is "${value}", expected ${Object.keys(STATUS_BY_RESULT).join(' | ')}`);
}

export function createScenarioBilling(parameters: URLSearchParams): Billing {
  return createFakeBilling({
    buyResult: readResultParameter(parameters, 'buyResult'),
    restoreResult: readResultParameter(parameters, 'restoreResult'),
    statusResult: readResultParameter(parameters, 'statusResult'),
    delayMs: parameters.has('billingDelayMs') ? Number(parameters.get('billingDelayMs')) : undefined,
  });
}

import { storeBilling } from './store-billing';

test.each(['getStatus', 'buy', 'restore'])('%s reports that the store is unavailable', async (method) => {
  expect(await storeBilling[method]()).toEqual({ state: 'failed', error: 'store-unavailable' });
});

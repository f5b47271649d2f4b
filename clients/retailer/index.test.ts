import { LOOKUP_TIMEOUT_MS } from './limits';

jest.mock('./fetchProduct', () => () => Promise.resolve('from the shop'));

function lookUpWith(setting) {
  process.env.EXPO_PUBLIC_LOOKUP = setting;
  jest.resetModules();
  return jest.requireActual('.').default('https://shop.example');
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_LOOKUP;
  jest.useRealTimers();
});

it.each(['', 'other'])(
  'asks the shop when the setting is %j',
  async setting => {
    expect(await lookUpWith(setting)).toBe('from the shop');
  },
);

it('can answer with the fixed record', async () => {
  expect(await lookUpWith('record')).toMatchObject({
    name: 'Trail Shoes',
    price: '89.9',
    currency: 'EUR',
  });
});

it('can time out', async () => {
  jest.useFakeTimers();
  const lookup = lookUpWith('timeout');
  jest.advanceTimersByTime(LOOKUP_TIMEOUT_MS);
  await expect(lookup).rejects.toMatchObject({ reason: 'timeout' });
});

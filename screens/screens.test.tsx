import '../testing/screenMocks';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { useStoreCondition } from '../clients/billing';
import ItemCard from '../components/items/ItemCard';
import ActiveItemCard from '../components/timer/ActiveItemCard';
import ShiftStrip from '../components/timer/ShiftStrip';
import { appStore } from '../context/appStore';
import { addItem } from '../data/itemActions';
import { startTimer } from '../data/timerActions';
import { STARTER_PROFILE } from '../models/profile';
import History from './History';
import Paywall from './Paywall';

jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({ isFocused: () => false }),
}));

const wait = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T10:00:00Z') });
  useStoreCondition.setState('normal', true);
  await appStore.getState().load();
  appStore
    .getState()
    .onboard({ ...STARTER_PROFILE, payAmount: '20', payPeriod: 'hour' });
});

test('a tick renders the ticking figure and nothing else', async () => {
  appStore.getState().act(
    addItem({
      name: 'Camera',
      price: '200',
      currency: 'USD',
      url: null,
      imageUrl: null,
    }),
  );
  appStore.getState().act(startTimer('1'));
  const [item] = appStore.getState().ledger.items;
  const onRender = jest.fn();
  const parts = {
    lead: <ActiveItemCard item={item} />,
    card: <ItemCard item={item} />,
    strip: <ShiftStrip />,
    history: <History />,
  };
  render(
    <>
      {Object.entries(parts).map(([id, part]) => (
        <Profiler key={id} id={id} onRender={onRender}>
          {part}
        </Profiler>
      ))}
    </>,
  );
  await wait(1000);
  onRender.mockClear();
  act(() => appStore.getState().tick());
  expect(onRender.mock.calls.map(([id]) => id)).toEqual(['lead']);
  expect(screen.getByText('9:59:59')).toBeTruthy();
});

async function buyWhile(condition) {
  render(<Paywall />);
  await wait(0);
  useStoreCondition.setState(condition, true);
  fireEvent.press(screen.getByText('Buy'));
  await wait(0);
}

test.each([
  ['unreachable', 'The store can’t be reached. Try again later.'],
  ['refused', 'The purchase was cancelled.'],
])('the Paywall explains a store that is %s', async (condition, message) => {
  await buyWhile(condition);
  expect(screen.getByText(message)).toBeTruthy();
  expect(appStore.getState().entitlement).toBeNull();
});

test('the Paywall waits for a slow store with its buttons off', async () => {
  await buyWhile('slow');
  expect(screen.getByLabelText('Loading')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  await wait(2000);
  expect(appStore.getState().entitlement.premium).toBe(true);
});

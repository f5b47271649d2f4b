import '../testing/screenMocks';
import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { appStore } from '../context/appStore';
import { addItem } from '../data/itemActions';
import { STARTER_PROFILE } from '../models/profile';
import RootStack from './RootStack';

async function launchFrom(link) {
  jest.useFakeTimers();
  await appStore.getState().load();
  appStore.getState().onboard(STARTER_PROFILE);
  appStore.getState().act(
    addItem({
      name: 'Camera',
      price: '200',
      currency: 'USD',
      url: null,
      imageUrl: null,
    }),
  );
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<RootStack />);
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test("a widget's link opens Item Detail from a cold start", async () => {
  await launchFrom('pricehours://item/1');
  expect(screen.getByText('Earned so far')).toBeTruthy();
});

test('a link to a deleted item opens the list', async () => {
  await launchFrom('pricehours://item/99');
  expect(screen.getByText('left to earn')).toBeTruthy();
  expect(screen.queryByText('Earned so far')).toBeNull();
});

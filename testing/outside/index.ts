// A phone for tests: the real store and libraries, over fake native modules
// and a fake clock.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { appStore } from '../../context/appStore';
import followOutside from '../../context/followOutside';
import { addItem } from '../../data/itemActions';
import { activeItem } from '../../data/ledger';
import { STARTER_PROFILE } from '../../models/profile';
import { installAppIcons } from './fakeAppIcons';
import { installExpoWidgets, widgetKit } from './fakeExpoWidgets';
import { installNotifyKit } from './fakeNotifyKit';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: 'Europe/Berlin', uses24hourClock: true }],
}));

/** 10 an hour, Monday to Friday 09:00–17:30, with a break at 12:00–12:30. */
const PROFILE = {
  ...STARTER_PROFILE,
  payAmount: '10',
  payPeriod: 'hour',
  currency: 'EUR',
  shiftEnd: '17:30',
  breaks: [{ start: '12:00', minutes: 30 }],
};

const listeners = new Set();
let follower = null;

/** Milliseconds at a time of day on Tuesday 12 January 2027, in Berlin. */
export const tuesday = time => Date.parse(`2027-01-12T${time}+01:00`);

export const nextFrame = () => jest.advanceTimersByTimeAsync(50);

export function setLifecycle(status) {
  AppState.currentState = status;
  listeners.forEach(listener => listener(status));
}

export async function launch(time) {
  follower?.stop();
  jest.setSystemTime(tuesday(time));
  setLifecycle('active');
  follower = followOutside();
  await appStore.getState().load();
  await nextFrame();
}

export async function tickAt(time) {
  jest.setSystemTime(tuesday(time));
  appStore.getState().tick();
  await nextFrame();
}

export async function foregroundAt(time) {
  jest.setSystemTime(tuesday(time));
  setLifecycle('active');
  appStore.getState().tick();
  follower.onForeground();
  await nextFrame();
}

export async function act(action) {
  expect(appStore.getState().act(action)).toBeNull();
  await nextFrame();
}

export async function changeSettings(change) {
  appStore.getState().changeSettings(change);
  await nextFrame();
}

export async function onboard(change = {}) {
  appStore.getState().onboard({ ...PROFILE, ...change });
  await nextFrame();
}

export const wish = (name, price) =>
  act(addItem({ name, price, currency: 'EUR', url: null, imageUrl: null }));

export const activeId = () => activeItem(appStore.getState().ledger).id;

/** The props of the timeline entry that WidgetKit would be showing. */
export const widgetAt = time =>
  widgetKit.timelines.ItemWidget.findLast(
    ({ timestamp }) => timestamp <= tuesday(time),
  ).props;

/** Gives each test a new phone, with the app open on Tuesday at 08:00. */
export function withNewPhone({ hasNativeModules = true } = {}) {
  beforeEach(async () => {
    jest.useFakeTimers();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    AppState.addEventListener.mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    if (hasNativeModules) {
      installExpoWidgets();
      installNotifyKit();
      installAppIcons();
    }
    await AsyncStorage.clear();
    await launch('08:00');
  });

  afterEach(async () => {
    follower.stop();
    await appStore.getState().whenSaved();
    console.warn.mockRestore();
    jest.useRealTimers();
  });
}

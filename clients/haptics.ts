import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

// A device without a haptic engine rejects, which is no fault.
const ignore = (): void => {};

export function feelTap(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(ignore);
}

export function feelSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}

import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the user has asked the system for less motion. */
const useReducedMotion = create<boolean>(() => false);

function follow(isReduced: boolean): void {
  useReducedMotion.setState(isReduced, true);
}

AccessibilityInfo.isReduceMotionEnabled().then(follow, () => {});
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

export default useReducedMotion;

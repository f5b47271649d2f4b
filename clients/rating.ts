import { hasAction, requestReview } from 'expo-store-review';

/** False where there is no store to rate in. */
export default async function askForRating(): Promise<boolean> {
  if (!(await hasAction())) return false;
  await requestReview();
  return true;
}

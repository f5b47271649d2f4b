import { getItemAsync, setItemAsync } from 'expo-secure-store';

export type ReceiptVault = {
  read: () => Promise<string | null>;
  write: (text: string) => Promise<void>;
};

const KEY = 'local-store.receipts';

/** Apart from the app's data, so that it outlives Delete all data. */
const receiptVault: ReceiptVault = {
  read: () => getItemAsync(KEY),
  write: text => setItemAsync(KEY, text),
};

export default receiptVault;

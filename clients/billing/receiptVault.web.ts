import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReceiptVault } from './receiptVault';

// Browsers have no keychain; Delete all data leaves keys outside the app's prefix.
const KEY = 'local-store/receipts';

const receiptVault: ReceiptVault = {
  read: () => AsyncStorage.getItem(KEY),
  write: text => AsyncStorage.setItem(KEY, text),
};

export default receiptVault;

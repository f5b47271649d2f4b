import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ReactNode } from 'react';
import type { ToastConfigParams } from 'react-native-toast-message';
import { useApp } from '../context/appStore';
import { useWords } from '../context/useWords';
import ToastCard from './ToastCard';

// Clear of the tab bar and of a page's footer.
const TOAST_OFFSET = 96;

function renderToast({
  isVisible,
  text1,
  type: kind,
}: ToastConfigParams<unknown>): ReactNode {
  return isVisible ? <ToastCard text={text1} kind={kind} /> : null;
}

const toastConfig = {
  info: renderToast,
  error: renderToast,
  undo: renderToast,
};

/** Toasts, and the warning that stays for as long as a save has failed. */
export default function Notices(): ReactNode {
  const { t } = useWords();
  const { bottom } = useSafeAreaInsets();
  const saveFailed = useApp(state => state.saveFailed);
  return (
    <>
      {saveFailed && (
        <View style={{ paddingBottom: bottom + 8 }}>
          <ToastCard kind="error" text={t('trouble.saveFailed')} />
        </View>
      )}
      <Toast
        config={toastConfig}
        position="bottom"
        bottomOffset={bottom + TOAST_OFFSET}
      />
    </>
  );
}

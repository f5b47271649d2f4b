import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { appStore } from '../../context/appStore';
import { useWords } from '../../context/useWords';
import { paidSecondsOf } from '../../data/sessions';
import { spanOf } from '../../data/spans';
import { describeSpan } from '../../locales/describe';
import LinkRow from '../LinkRow';
import type { Session } from '../../models/session';

type SessionRowProps = { session: Session; isRunning?: boolean };

export default function SessionRow({
  session,
  isRunning = false,
}: SessionRowProps): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const paid = paidSecondsOf(session);
  const unpaid = session.endedAt - session.startedAt - paid;
  const kind = t(`sessions.${isRunning ? 'running' : session.source}`);
  const deducted =
    unpaid > 0
      ? t('sessions.breaks', { hours: format.exactHours(unpaid) })
      : t('sessions.noBreaks');
  return (
    <LinkRow
      name={describeSpan(words, spanOf(session), appStore.getState().moment)}
      value={format.exactHours(paid)}
      note={`${kind} · ${deducted}`}
      onPress={() =>
        navigation.navigate('SessionEditor', {
          itemId: session.itemId,
          sessionId: session.id,
        })
      }
    />
  );
}

import { useState } from 'react';
import { Text, View } from 'react-native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import EditorPage from '../../components/forms/EditorPage';
import WhenField from '../../components/forms/WhenField';
import { appStore } from '../../context/appStore';
import { actAndTell } from '../../context/toasts';
import { useWords } from '../../context/useWords';
import {
  addSession,
  deleteSession,
  editSession,
  moveRunningStart,
} from '../../data/corrections';
import {
  instantDraftOf,
  likelyMissedSession,
  readInstantDraft,
} from '../../data/forms/sessionForm';
import { answerLongSession } from '../../data/longSession';
import { describeSpan } from '../../locales/describe';
import { layout, type } from '../../styles/shared';
import type { Action } from '../../data/ledger';
import type { Routes } from '../../models/routes';
import type { Span } from '../../models/time';

export default function SessionEditor({
  route,
}: NativeStackScreenProps<Routes, 'SessionEditor'>): ReactNode {
  const words = useWords();
  const { t } = words;
  const { itemId, sessionId } = route.params;
  // Fixed on opening, so that the form does not shift while a session runs.
  const [{ ledger, moment }] = useState(appStore.getState());
  const { running, questioned, sessions } = ledger;
  const session = [...sessions, questioned, running].find(
    one => one && one.id === sessionId,
  );
  const isRunning = session?.endedAt === null;
  const isQuestioned = Boolean(session) && session === questioned;
  const stored = session
    ? { start: session.startedAt, end: session.endedAt ?? moment.now }
    : likelyMissedSession(ledger, moment);
  const [draft, setDraft] = useState({
    start: instantDraftOf(stored.start, moment.zone),
    end: instantDraftOf(stored.end, moment.zone),
  });
  const [error, setError] = useState<string>();

  const actionFor = (span: Span): Action => {
    if (!session) return addSession(itemId, span);
    if (isQuestioned) return answerLongSession(span.end);
    return isRunning
      ? moveRunningStart(span.start)
      : editSession(session.id, span);
  };
  const save = (): boolean => {
    const start = readInstantDraft(draft.start, stored.start, moment.zone);
    const end = readInstantDraft(draft.end, stored.end, moment.zone);
    if (!start.ok || !end.ok) {
      setError(t('problems.noDate'));
      return false;
    }
    const refusal = appStore
      .getState()
      .act(actionFor({ start: start.value, end: end.value }));
    if (refusal) setError(t(`refusals.${refusal}`));
    return refusal === null;
  };
  const renderEdge = (edge: 'start' | 'end'): ReactNode => (
    <View style={layout.pair}>
      <WhenField
        mode="date"
        label={t(`sessions.${edge}Date`)}
        value={draft[edge].date}
        onChange={date =>
          setDraft({ ...draft, [edge]: { ...draft[edge], date } })
        }
      />
      <WhenField
        mode="time"
        label={t(`sessions.${edge}Time`)}
        value={draft[edge].time}
        onChange={time =>
          setDraft({ ...draft, [edge]: { ...draft[edge], time } })
        }
      />
    </View>
  );
  const editTitle = t(
    isQuestioned ? 'sessions.endTitle' : 'sessions.editTitle',
  );
  return (
    <EditorPage
      title={session ? editTitle : t('sessions.addTitle')}
      draft={draft}
      onSave={save}
      onDelete={
        session && !isQuestioned
          ? () =>
              actAndTell(deleteSession(session.id), t('toasts.sessionDeleted'))
          : undefined
      }
    >
      {isQuestioned ? (
        <Text style={type.body}>{describeSpan(words, stored, moment)}</Text>
      ) : (
        renderEdge('start')
      )}
      {isRunning ? (
        <Text style={type.note}>{t('sessions.stillRunning')}</Text>
      ) : (
        renderEdge('end')
      )}
      {error ? (
        <Text role="alert" style={type.error}>
          {error}
        </Text>
      ) : null}
    </EditorPage>
  );
}

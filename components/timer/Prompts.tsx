import { View } from 'react-native';
import type { ReactNode } from 'react';
import { useApp, useMinuteMoment } from '../../context/appStore';
import { actAndTell } from '../../context/toasts';
import { useWords } from '../../context/useWords';
import { endAtShiftEnd, overrunShiftEnd } from '../../data/corrections';
import {
  creditMissedTime,
  dismissMissedTime,
  missedTimeOffer,
} from '../../data/missedTime';
import { layout } from '../../styles/shared';
import Button from '../Button';
import MessageCard from '../MessageCard';
import LongSessionPrompt from './LongSessionPrompt';

// Opening the app a few seconds into a shift is not worth a question.
const LEAST_OFFERED_SECONDS = 60;

/** The questions that the timer has for the user, if any. */
export default function Prompts(): ReactNode {
  const { t, cta, format } = useWords();
  const ledger = useApp(state => state.ledger);
  const moment = useMinuteMoment();
  const offer = missedTimeOffer(ledger, moment);
  const hours = format.hours(offer?.seconds ?? 0);
  const overrun = overrunShiftEnd(ledger, moment);
  const time = format.time(overrun ?? moment.now, moment.zone);
  return (
    <>
      <LongSessionPrompt />
      {overrun !== null && (
        <MessageCard
          title={t('prompts.overrunTitle')}
          body={t('prompts.overrunBody', { time })}
        >
          <Button
            label={cta('endAt', { time })}
            onPress={() =>
              actAndTell(endAtShiftEnd(), t('toasts.sessionEnded', { time }))
            }
          />
        </MessageCard>
      )}
      {offer && offer.seconds >= LEAST_OFFERED_SECONDS && (
        <MessageCard
          title={t('prompts.missedTitle', { hours })}
          body={t('prompts.missedBody', {
            start: format.dayAndTime(
              offer.sessions[0]?.startedAt ?? moment.now,
              moment,
            ),
          })}
        >
          <View style={layout.pair}>
            <View style={layout.fitted}>
              <Button
                label={cta('credit')}
                onPress={() =>
                  actAndTell(
                    creditMissedTime(),
                    t('toasts.credited', { hours }),
                  )
                }
              />
            </View>
            <View style={layout.fitted}>
              <Button
                look="light"
                label={cta('dismiss')}
                onPress={() =>
                  actAndTell(dismissMissedTime(), t('toasts.dismissed'))
                }
              />
            </View>
          </View>
        </MessageCard>
      )}
    </>
  );
}

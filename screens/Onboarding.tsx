import { useState } from 'react';
import { Text } from 'react-native';
import type { ReactNode } from 'react';
import Button from '../components/Button';
import Page from '../components/Page';
import AutoTrackSwitch from '../components/forms/AutoTrackSwitch';
import PayFields from '../components/forms/PayFields';
import ScheduleFields from '../components/forms/ScheduleFields';
import { appStore } from '../context/appStore';
import { useWords } from '../context/useWords';
import { payDraftOf, readPayDraft } from '../data/forms/payForm';
import { readScheduleDraft, scheduleDraftOf } from '../data/forms/scheduleForm';
import { STARTER_PROFILE } from '../models/profile';
import { type } from '../styles/shared';
import type { PayDraft } from '../data/forms/payForm';
import type { Pay } from '../models/profile';

export default function Onboarding(): ReactNode {
  const { t, cta, device } = useWords();
  const [payDraft, setPayDraft] = useState<PayDraft>({
    ...payDraftOf(STARTER_PROFILE, device.decimalMark),
    payAmount: '',
    currency: device.currency,
  });
  const [scheduleDraft, setScheduleDraft] = useState(
    scheduleDraftOf(STARTER_PROFILE),
  );
  const [autoTrack, setAutoTrack] = useState(false);
  const [hasTried, setHasTried] = useState(false);
  const [pay, setPay] = useState<Pay | null>(null);
  const schedule = readScheduleDraft(scheduleDraft);

  if (!pay) {
    const next = (): void => {
      const reading = readPayDraft(payDraft, device.decimalMark);
      setHasTried(true);
      if (reading.ok) setPay(reading.value);
    };
    return (
      <Page
        key="pay"
        title={t('pay.title')}
        footer={<Button label={cta('next')} onPress={next} />}
      >
        <Text style={type.body}>{t('onboarding.payIntro')}</Text>
        <PayFields
          draft={payDraft}
          schedule={schedule.ok ? schedule.value : STARTER_PROFILE}
          showsProblems={hasTried}
          onChange={setPayDraft}
        />
      </Page>
    );
  }
  const finish = (): void => {
    if (schedule.ok)
      appStore.getState().onboard({ ...pay, ...schedule.value, autoTrack });
  };
  return (
    <Page
      key="schedule"
      title={t('schedule.title')}
      onBack={() => setPay(null)}
      footer={
        <Button
          label={cta('finish')}
          disabled={!schedule.ok}
          onPress={finish}
        />
      }
    >
      <ScheduleFields
        draft={scheduleDraft}
        pay={pay}
        onChange={setScheduleDraft}
      />
      <AutoTrackSwitch isOn={autoTrack} onChange={setAutoTrack} />
    </Page>
  );
}

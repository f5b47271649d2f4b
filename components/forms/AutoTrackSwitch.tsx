import { Switch, Text, View } from 'react-native';
import { useAccent } from '../../context/appStore';
import { useWords } from '../../context/useWords';
import { layout, type } from '../../styles/shared';
import type { ReactNode } from 'react';

type AutoTrackSwitchProps = {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export default function AutoTrackSwitch({
  isOn,
  onChange,
}: AutoTrackSwitchProps): ReactNode {
  const { t } = useWords();
  const accent = useAccent();
  return (
    <View style={[layout.card, layout.row]}>
      <View style={layout.grow}>
        <Text style={type.name}>{t('schedule.autoTrack')}</Text>
        <Text style={type.note}>{t('schedule.autoTrackHint')}</Text>
      </View>
      <Switch
        aria-label={t('schedule.autoTrack')}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ true: accent }}
      />
    </View>
  );
}

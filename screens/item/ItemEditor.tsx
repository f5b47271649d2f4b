import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { ActivityIndicator, Text, View } from 'react-native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import IconButton from '../../components/IconButton';
import LeadCard from '../../components/LeadCard';
import EditorPage from '../../components/forms/EditorPage';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import { useApp, useMinuteMoment } from '../../context/appStore';
import { actAndTell, showFailure, showToast } from '../../context/toasts';
import { useWords } from '../../context/useWords';
import { forecastSeconds } from '../../data/forecast';
import { readDraftPrice, readItemDraft } from '../../data/forms/itemForm';
import { addItem, editItem } from '../../data/itemActions';
import { isInOwnCurrency, undecidedItem } from '../../data/ledger';
import { secondsEarned } from '../../data/progress';
import { secondsNeeded } from '../../data/rate';
import {
  describeForecast,
  describeProblem,
  describeShifts,
} from '../../locales/describe';
import { CURRENCY_CODES } from '../../models/currency';
import { problemOf } from '../../models/outcome';
import { layout, type } from '../../styles/shared';
import { COLORS } from '../../styles/theme';
import useItemDraft from './useItemDraft';
import type { Routes } from '../../models/routes';

// Typing adds a character at a time, and must not contact half-typed hosts.
const LEAST_PASTED_LENGTH = 8;

export default function ItemEditor({
  route,
}: NativeStackScreenProps<Routes, 'ItemEditor'>): ReactNode {
  const words = useWords();
  const { t, cta, format, device } = words;
  const ledger = useApp(state => state.ledger);
  const moment = useMinuteMoment();
  const { profile } = ledger;
  const { currency } = profile;
  const stored = undecidedItem(ledger, route.params?.id ?? '');
  const context = { currency, mark: device.decimalMark, stored };
  const { draft, lookup, change, lookUp } = useItemDraft(context);
  const [hasTried, setHasTried] = useState(false);
  const reading = readItemDraft(draft, context);
  const problems = hasTried ? problemOf(reading) : undefined;
  const price = readDraftPrice(draft, context);
  const seconds =
    price.ok && price.value.currency === currency
      ? secondsNeeded(price.value.price, profile)
      : null;
  const left = Math.max(
    0,
    (seconds ?? 0) - (stored ? secondsEarned(ledger, stored, moment) : 0),
  );
  const outlook =
    left > 0
      ? describeForecast(words, forecastSeconds(ledger, left, moment), moment)
      : t('wishList.earned');
  const storedForeign =
    stored && !isInOwnCurrency(stored, profile) ? stored : undefined;
  const foreign = lookup.kind === 'foreign' ? lookup.product : storedForeign;

  const changeLink = (link: string, isPasted: boolean): void => {
    change({ link });
    if (isPasted) lookUp(link);
  };
  const paste = (): void => {
    getStringAsync().then(
      text =>
        text ? changeLink(text, true) : showToast(t('item.nothingToPaste')),
      showFailure,
    );
  };
  const save = (): boolean => {
    setHasTried(true);
    return (
      reading.ok &&
      actAndTell(
        stored ? editItem(stored.id, reading.value) : addItem(reading.value),
      )
    );
  };

  return (
    <EditorPage
      title={t(stored ? 'item.editTitle' : 'item.addTitle')}
      draft={draft}
      onSave={save}
    >
      <LeadCard
        label={t('item.cost')}
        figure={seconds === null ? undefined : format.hours(seconds)}
        note={
          seconds === null
            ? t('item.costHint')
            : `${describeShifts(words, seconds, profile)} · ${outlook}`
        }
      />
      <TextField
        label={t('item.link')}
        inputMode="url"
        value={draft.link}
        error={
          describeProblem(words, problems?.link) ??
          (lookup.kind === 'failed' ? t('item.lookupFailed') : undefined)
        }
        onChange={link =>
          changeLink(
            link,
            Math.abs(link.length - draft.link.length) >= LEAST_PASTED_LENGTH,
          )
        }
        onBlur={() => lookUp(draft.link)}
        accessory={
          lookup.kind === 'waiting' ? (
            <ActivityIndicator
              aria-label={t('item.lookingUp')}
              color={COLORS.muted}
            />
          ) : (
            <IconButton icon="clipboard" label={cta('paste')} onPress={paste} />
          )
        }
      />
      <TextField
        label={t('item.name')}
        value={draft.name}
        error={describeProblem(words, problems?.name)}
        onChange={name => change({ name })}
      />
      <View style={layout.pair}>
        <TextField
          isHalf
          label={t('item.price')}
          inputMode="decimal"
          value={draft.price}
          error={describeProblem(words, problems?.price)}
          onChange={text => change({ price: text })}
        />
        <SelectField
          isHalf
          label={t('item.currency')}
          options={CURRENCY_CODES}
          value={draft.currency}
          onChange={code => change({ currency: code })}
        />
      </View>
      {foreign && (
        <Text style={type.body}>
          {t('item.foreignPrice', {
            price: format.money(foreign.price, foreign.currency ?? ''),
            currency,
          })}
        </Text>
      )}
    </EditorPage>
  );
}

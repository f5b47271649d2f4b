import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActivityIndicator, Pressable, Text, View } from 'react-native';
import type { ReactNode } from 'react';
import { billing } from '../clients/billing';
import Button from '../components/Button';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import Page from '../components/Page';
import { useAccent } from '../context/appStore';
import { buyPlan, restorePurchase } from '../context/purchases';
import { showToast } from '../context/toasts';
import { useWords } from '../context/useWords';
import { TRIAL_DAYS } from '../models/billing';
import { layout, type } from '../styles/shared';
import type { PurchaseResult } from '../context/purchases';
import type { Plan, StoreProduct } from '../models/billing';

export default function Paywall(): ReactNode {
  const { t, cta } = useWords();
  const navigation = useNavigation();
  const accent = useAccent();
  const [products, setProducts] = useState<StoreProduct[] | null>(null);
  const [plan, setPlan] = useState<Plan>('yearly');
  const [result, setResult] = useState<PurchaseResult | 'waiting' | null>(
    'waiting',
  );
  const isWaiting = result === 'waiting';

  useEffect(() => {
    if (products || !isWaiting) return;
    billing.getProducts().then(
      found => {
        setProducts(found);
        setResult(null);
      },
      () => setResult('unreachable'),
    );
  }, [products, isWaiting]);

  const request = async (
    call: () => Promise<PurchaseResult>,
  ): Promise<void> => {
    setResult('waiting');
    const outcome = await call();
    setResult(outcome);
    if (outcome !== 'unlocked') return;
    showToast(t('premium.unlocked'));
    if (navigation.isFocused()) navigation.goBack();
  };
  const describe = ({ id, price, trialEligible }: StoreProduct): string =>
    [
      t(`premium.plans.${id}`),
      t(`premium.terms.${id}`, { price }),
      ...(trialEligible ? [t('premium.trial', { days: TRIAL_DAYS })] : []),
    ].join(' · ');

  return (
    <Page
      title={t('premium.title')}
      actions={
        <IconButton
          icon="x"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      }
      footer={
        <View style={layout.tightStack}>
          {products ? (
            <Button
              label={cta('buy')}
              disabled={isWaiting}
              onPress={() => request(() => buyPlan(plan))}
            />
          ) : (
            <Button
              label={cta('retry')}
              disabled={isWaiting}
              onPress={() => setResult('waiting')}
            />
          )}
          <Button
            look="plain"
            label={cta('restore')}
            disabled={isWaiting || !products}
            onPress={() => request(restorePurchase)}
          />
        </View>
      }
    >
      <Text style={type.body}>{t('premium.pitch')}</Text>
      <View
        role="radiogroup"
        aria-label={t('premium.plan')}
        style={layout.tightStack}
      >
        {products?.map(product => (
          <Pressable
            key={product.id}
            role="radio"
            aria-checked={product.id === plan}
            disabled={isWaiting}
            onPress={() => setPlan(product.id)}
            style={({ pressed }) => [
              layout.card,
              layout.row,
              pressed && layout.pressed,
            ]}
          >
            <Icon
              name={product.id === plan ? 'check-circle' : 'circle'}
              color={accent}
            />
            <Text style={[type.name, layout.grow]}>{describe(product)}</Text>
          </Pressable>
        ))}
      </View>
      {isWaiting ? (
        <ActivityIndicator aria-label={t('common.loading')} color={accent} />
      ) : (
        result &&
        result !== 'unlocked' && (
          <Text role="alert" style={type.error}>
            {t(`premium.${result}`)}
          </Text>
        )
      )}
      <Text style={type.note}>{t('premium.noCharge')}</Text>
    </Page>
  );
}

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AxeBuilder } from '@axe-core/playwright';
import { NIGHTS, openPhone, startBrowser } from './phone';

test('axe finds nothing serious on any screen', async t => {
  const host = await startBrowser();
  t.after(host.stop);
  const phone = await openPhone(host, '12 22:00');
  const found = [];
  const visit = async (screen, go) => {
    await go();
    const { violations } = await new AxeBuilder({ page: phone.page }).analyze();
    found.push(
      ...violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${screen}: ${id} ${nodes[0].html}`),
    );
  };
  await visit('onboarding', () => phone.see('Your pay'));
  await visit('empty list', () => phone.onboard(NIGHTS));
  await visit('item editor', () => phone.tap('Add'));
  await phone.tap('Back');
  await visit('list', () => phone.add('Camera', '249'));
  await visit('paywall', () => phone.tap('Add'));
  await phone.tap('Close');
  await visit('detail', () => phone.open('£249'));
  await visit('session editor', () => phone.tap('Add session'));
  await phone.tap('Back');
  await phone.tap('Skip it');
  await visit('history', () => phone.tab('History'));
  await visit('settings', () => phone.tab('Settings'));
  await visit('schedule', () => phone.open('^Schedule'));
  assert.deepEqual(found, []);
});

import { test } from 'node:test';
import { hostForTests } from './host';
import { openOnboarded } from './phone';

const host = hostForTests();

test('damaged data is kept, and the last good copy opens', async () => {
  const phone = await openOnboarded(host, '12 08:00', {}, '180');
  await phone.see('Active');
  await phone.page.evaluate('localStorage.setItem("hours/main/head", "{")');
  await phone.relaunch('12 08:05');
  await phone.tap('Try again');
  await phone.tap('Open the last good copy');
  await phone.see('10 h 24 m');
});

test('a second tab takes over from the first', async () => {
  const phone = await openOnboarded(host, '12 08:00', {}, '180');
  await phone.see('Active');
  await (await phone.context.newPage()).goto(host.origin);
  await phone.tap('Use it here');
  await phone.see('10 h 24 m');
});

test('a failed save is shown, and made up for once storage works', async () => {
  const phone = await openOnboarded(host, '12 08:00');
  await phone.page.evaluate(`{
    window.setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => { throw new Error('full'); };
  } null`);
  await phone.add('Camera', '180');
  const warning = phone.text(phone.t('trouble.saveFailed'));
  await warning.waitFor();
  await phone.page.evaluate('Storage.prototype.setItem = window.setItem; null');
  await phone.setClock('12 08:01');
  await warning.waitFor({ state: 'hidden' });
  await phone.relaunch('12 08:02');
  await phone.see('10 h 24 m');
});

import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { NIGHTS, openPhone, startBrowser } from './phone';

let host;
before(async () => {
  host = await startBrowser();
});
afterEach(() => Promise.all(host.browser.contexts().map(one => one.close())));
after(() => host.stop());

async function start(at, profile, price) {
  const phone = await openPhone(host, at);
  await phone.onboard(profile);
  if (price) await phone.add('Camera', price);
  return phone;
}

test('acceptance check 1: 3000 a month is 17.31 an hour', async () => {
  const phone = await start('12 08:00');
  await phone.tab('Settings');
  await phone.see('£17.31');
});

test('acceptance check 2: 180 costs 10 h 24 m', async () => {
  const phone = await start('12 08:00', {}, '180');
  await phone.see('Active');
  await phone.see('10 h 24 m');
});

test('acceptance check 3: 52000 gross at 25% is 18.75', async () => {
  const phone = await start('12 08:00', {
    pay: '52000',
    period: 'year',
    tax: '25',
  });
  await phone.tab('Settings');
  await phone.see('£18.75');
});

test('acceptance check 4: a second item opens the Paywall', async () => {
  const phone = await start('12 08:00', {}, '180');
  await phone.tap('Add');
  await phone.see('Buy');
  assert.equal(await phone.field('Price').count(), 0);
});

test('acceptance check 5: a link fills the form, and nothing else is contacted', async () => {
  const phone = await start('12 08:00');
  await phone.tap('Add');
  await phone
    .field('Link (optional)')
    .fill(`Look at this ${host.origin}/shop/shoes`);
  await phone.see('5 h 12 m');
  assert.equal(await phone.field('Name').inputValue(), 'Trail Shoes');
  assert.equal(await phone.field('Price').inputValue(), '89.90');
  await phone.tap('Save');
  await phone.see('£89.90');
  assert.deepEqual(
    phone.requests.filter(url => !url.startsWith(host.origin)),
    [],
  );
});

test('acceptance check 6: offline, the form still saves', async () => {
  const phone = await start('12 08:00');
  await phone.tap('Add');
  await phone.context.setOffline(true);
  await phone.field('Link (optional)').fill(`${host.origin}/shop/shoes`);
  await phone.see('Couldn’t read a price — enter it yourself');
  await phone.field('Name').fill('Shoes');
  await phone.field('Price').fill('50');
  await phone.tap('Save');
  await phone.see('£50.00');
});

test('acceptance check 7: auto-track starts without a tap', async () => {
  const phone = await start('12 08:00', { auto: true }, '180');
  await phone.relaunch('12 10:00');
  await phone.see('Earning until 17:30');
});

test('acceptance check 8: a night shift credits 7 h less its break', async () => {
  const phone = await start('12 12:00', NIGHTS, '200');
  await phone.relaunch('12 23:00');
  await phone.see('Earning until 06:00');
  await phone.relaunch('13 09:00');
  await phone.see('3:30:00');
});

test('acceptance check 9: a force-quit hour counts, less its break', async () => {
  const phone = await start('12 11:30', {}, '180');
  await phone.tap('Start');
  await phone.relaunch('12 12:30');
  await phone.see('9:54:00');
});

test('acceptance check 10: skipping an earned item saves its hours', async () => {
  const phone = await start('12 22:00', NIGHTS, '40');
  await phone.setClock('13 00:00');
  await phone.see('Earned: decide to move on');
  await phone.tap('Skip it');
  await phone.tab('History');
  await phone.see('Skipped: 1 · Bought: 0');
  assert.equal(
    await phone.page.getByText('2 h 0 m', { exact: true }).count(),
    2,
  );
});

test('acceptance check 11: buying unlocks, and Restore regains it', async () => {
  const phone = await start('12 08:00', {}, '180');
  await phone.tap('Add');
  await phone.tap(/Monthly/, 'radio');
  await phone.tap('Buy');
  await phone.add('Second', '10');
  await phone.add('Third', '20');
  await phone.see('£20.00');
  await phone.tab('Settings');
  await phone.tap('Delete all data');
  await phone.tap('Delete all data');
  await phone.onboard();
  await phone.tab('Settings');
  await phone.see('Free: one item at a time');
  await phone.tap('Restore');
  await phone.see(/^Active until/);
});

test('acceptance check 12: German follows the device, in the chosen voice', async () => {
  const phone = await openPhone(host, '12 08:00', 'de-DE');
  await phone.field('Betrag').fill('3.000,00');
  await phone.tap('Weiter');
  await phone.tap('Fertig');
  await phone.tab('Einstellungen');
  await phone.tap('Trocken', 'radio');
  await phone.tab('Wunschliste');
  await phone.see('Bedarf anmelden');
});

test("a night worker's week: a forgotten start, a day off, a forgotten stop", async () => {
  const phone = await start('11 12:00', NIGHTS, '2000');
  await phone.relaunch('11 23:00');
  await phone.tap('Credit it');
  await phone.see('99:00:00');
  await phone.relaunch('12 22:00');
  await phone.tap('Not working today');
  await phone.see('Stopped for this shift');
  await phone.relaunch('13 21:00');
  await phone.see('92:30:00');
  await phone.tap('Start');
  await phone.relaunch('14 20:00');
  await phone.see('Did you work all of this?');
  await phone.tap('End at 06:00');
  await phone.see('84:00:00');
});

test('sessions can be ended at the shift, trimmed, extended, deleted and added', async () => {
  const phone = await start('12 13:00', {}, '1800');
  await phone.tap('Start');
  await phone.relaunch('12 19:00');
  await phone.tap('End at 17:30');
  await phone.open('£1,800');
  for (const [label, time, paid] of [
    ['End time', '17:00', '4 h 0 m'],
    ['Start time', '11:00', '5 h 30 m'],
  ]) {
    await phone.open('Manual');
    await phone.field(label).fill(time);
    await phone.tap('Save');
    await phone.see(paid);
  }
  await phone.open('Manual');
  await phone.tap('Delete');
  await phone.see('104:00:00');
  await phone.tap('Undo');
  await phone.see('98:30:00');
  await phone.tap('Add session');
  await phone.field('Start time').fill('16:00');
  await phone.tap('Save');
  await phone.see('That overlaps another session, of this item or another.');
  await phone.field('Start time').fill('17:00');
  await phone.tap('Save');
  await phone.see('98:00:00');
});

test('a swipe deletes, and Undo brings the item back', async () => {
  const phone = await start('12 08:00', {}, '180');
  await phone.see('Active');
  const { y } = await phone.page.getByText('£180.00').boundingBox();
  await phone.page.mouse.move(330, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(60, y, { steps: 12 });
  await phone.page.mouse.up();
  await phone.see('Add something you want');
  await phone.tap('Undo');
  await phone.see('10 h 24 m');
});

test('damaged data is kept, and the last good copy opens', async () => {
  const phone = await start('12 08:00', {}, '180');
  await phone.see('Active');
  await phone.page.evaluate('localStorage.setItem("hours/main/head", "{")');
  await phone.relaunch('12 08:05');
  await phone.tap('Open the last good copy');
  await phone.see('10 h 24 m');
});

for (const [answer, left] of [
  ['Keep all of it', '81:30:00'],
  ['Keep all and go on working', '81:30:00'],
  ['Discard', '104:00:00'],
]) {
  test(`the 16 h question takes "${answer}"`, async () => {
    const phone = await start('12 09:00', {}, '1800');
    await phone.tap('Start');
    await phone.relaunch('13 08:00');
    await phone.tap(answer);
    await phone.see(left);
    await phone.see(answer.endsWith('working') ? 'Stop' : 'Start');
  });
}

test('the 16 h question takes a chosen end', async () => {
  const phone = await start('12 09:00', {}, '1800');
  await phone.tap('Start');
  await phone.relaunch('13 08:00');
  await phone.tap('Choose an end time');
  await phone.field('End date').fill('2027-01-12');
  await phone.field('End time').fill('11:00');
  await phone.tap('Save');
  await phone.see('102:00:00');
});

test('an offer can be dismissed, and a running start moved', async () => {
  const phone = await start('12 12:00', NIGHTS, '200');
  await phone.relaunch('12 23:00');
  await phone.tap('Dismiss');
  await phone.open('£200');
  assert.equal(await phone.page.getByText('Credit it').count(), 0);
  await phone.open('Running');
  await phone.field('Start time').fill('22:30');
  await phone.tap('Save');
  await phone.see('9:30:00');
});

test('a late lookup keeps what was typed meanwhile', async () => {
  const phone = await start('12 08:00');
  const request = new Promise(resolve => {
    phone.page.route('**/shop/shoes', resolve);
  });
  await phone.tap('Add');
  await phone.field('Link (optional)').fill(`${host.origin}/shop/shoes`);
  const held = await request;
  await phone.field('Name').fill('My own name');
  await held.continue();
  await phone.see('5 h 12 m');
  assert.equal(await phone.field('Name').inputValue(), 'My own name');
});

test('a price in another currency is shown, never relabelled', async () => {
  const phone = await openPhone(host, '12 08:00', 'en-US');
  await phone.onboard();
  await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.page.evaluate(
    `navigator.clipboard.writeText('${host.origin}/shop/shoes')`,
  );
  await phone.tap('Add');
  await phone.tap('Paste');
  await phone.see('Its price is £89.90. Enter the price in USD.');
  assert.equal(await phone.field('Price').inputValue(), '');
});

test('a second tab takes over from the first', async () => {
  const phone = await start('12 08:00', {}, '180');
  await phone.see('Active');
  await (await phone.context.newPage()).goto(host.origin);
  await phone.tap('Use it here');
  await phone.see('10 h 24 m');
});

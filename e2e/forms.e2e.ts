import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hostForTests } from './host';
import { openOnboarded, openPhone } from './phone';

const host = hostForTests();

test('a late lookup keeps what was typed meanwhile', async () => {
  const phone = await openOnboarded(host, '12 08:00');
  const request = new Promise(resolve => {
    phone.page.route('**/shoes', resolve);
  });
  await phone.tap('Add');
  await phone.field('Link (optional)').fill(`${host.shop}/shoes`);
  const held = await request;
  await phone.field('Name').fill('My own name');
  await held.continue();
  await phone.see('5 h 12 m');
  assert.equal(await phone.field('Name').inputValue(), 'My own name');
});

test('a price in another currency is shown, never relabelled', async () => {
  const phone = await openPhone(host, '12 08:00', { locale: 'en-US' });
  await phone.onboard();
  await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.page.evaluate(
    `navigator.clipboard.writeText('${host.shop}/shoes')`,
  );
  await phone.tap('Add');
  await phone.tap('Paste');
  await phone.see('Its price is £89.90. Enter the price in USD.');
  assert.equal(await phone.field('Price').inputValue(), '');
});

test('a link pasted over another replaces what that one filled in', async () => {
  const phone = await openOnboarded(host, '12 08:00');
  await phone.tap('Add');
  await phone.field('Link (optional)').fill(`${host.shop}/shoes?ref=1234567`);
  await phone.see('5 h 12 m');
  await phone.field('Link (optional)').fill(`${host.shop}/sold-out-for-good`);
  await phone.see('Couldn’t read a price — enter it yourself');
  assert.equal(await phone.field('Price').inputValue(), '');
});

test('an error waits until its field is left', async () => {
  const phone = await openPhone(host, '12 08:00');
  await phone.field('Amount').fill('0');
  assert.equal(await phone.page.getByRole('alert').count(), 0);
  await phone.field('Amount').blur();
  await phone.see('Enter more than zero.');
});

test('going back a step of onboarding keeps both steps', async () => {
  const phone = await openPhone(host, '12 08:00');
  await phone.field('Amount').fill('3000');
  await phone.tap('Next');
  await phone.field('Shift starts').fill('07:00');
  await phone.back();
  assert.equal(await phone.field('Amount').inputValue(), '3000');
  await phone.tap('Next');
  assert.equal(await phone.field('Shift starts').inputValue(), '07:00');
});

// A phone's keyboard takes the lower part of the page, as a smaller window does.
const WITH_KEYBOARD = { width: 375, height: 380 };

/** Waits until nothing covers the element's top or bottom edge. */
async function waitUntilUncovered(phone, locator) {
  await phone.page.waitForFunction(
    element => {
      const { left, width, top, bottom } = element.getBoundingClientRect();
      return [top + 1, bottom - 1].every(y =>
        element.contains(document.elementFromPoint(left + width / 2, y)),
      );
    },
    await locator.elementHandle(),
  );
}

for (const [screen, open, label] of [
  ['item', phone => phone.tap('Add'), 'Price'],
  ['pay', phone => phone.openSetting('Pay'), 'Tax rate (%)'],
  ['schedule', phone => phone.openSetting('Schedule'), 'Break 1 minutes'],
]) {
  test(`the keyboard hides neither the ${screen} form's last field nor Save`, async () => {
    const phone = await openOnboarded(host, '12 08:00', { tax: '25' });
    await open(phone);
    await phone.field(label).click();
    await phone.page.setViewportSize(WITH_KEYBOARD);
    await waitUntilUncovered(phone, phone.field(label));
    await waitUntilUncovered(phone, phone.control('Save'));
  });
}

test('Save brings the first error into view, each time', async () => {
  const phone = await openOnboarded(host, '12 08:00');
  await phone.page.setViewportSize(WITH_KEYBOARD);
  await phone.tap('Add');
  await phone.tap('Save');
  await waitUntilUncovered(phone, phone.text('Enter a name.'));
  await phone.field('Name').fill('Camera');
  await phone.tap('Save');
  await waitUntilUncovered(phone, phone.text('Enter a number.'));
});

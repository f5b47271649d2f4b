import { startHost } from './host';
import { NIGHTS, openPhone } from './phone';

async function takeScreenshots() {
  const host = await startHost();
  const phone = await openPhone(host, '11 22:00', {
    deviceScaleFactor: 2,
    reducedMotion: 'reduce',
  });
  const shoot = async name => {
    await phone.page.waitForTimeout(1200);
    await phone.page.screenshot({ path: `docs/screenshots/${name}.png` });
  };
  await phone.onboard(NIGHTS);
  await phone.press('add');
  await phone.field('Name').fill('Designer lamp');
  await phone.field('Price').fill('149');
  await phone.field('Price').blur();
  await shoot('add-item');
  await phone.press('save');
  await phone.relaunch('12 22:00');
  await phone.press('skipIt');
  await phone.add('Espresso machine', '249');
  await phone.press('add');
  await phone.press('buy');
  await phone.add('Weekend in Lisbon', '420');
  await phone.relaunch('13 03:10');
  await shoot('wish-list');
  await phone.open('£249');
  await shoot('item');
  await phone.back();
  await phone.tab('Settings');
  await shoot('settings');
  await host.stop();
}

takeScreenshots();

import { NIGHTS, openPhone, startBrowser } from './phone';

async function takeScreenshots() {
  const host = await startBrowser();
  const phone = await openPhone(host, '12 22:00');
  const shoot = async name => {
    await phone.page.waitForTimeout(1200);
    await phone.page.screenshot({ path: `docs/screenshots/${name}.png` });
  };
  await phone.onboard(NIGHTS);
  await phone.add('Espresso machine', '249');
  await phone.setClock('13 03:10');
  await shoot('wish-list');
  await phone.open('£249');
  await shoot('item');
  await phone.tap('Back');
  await phone.tab('Settings');
  await shoot('settings');
  await host.stop();
}

takeScreenshots();

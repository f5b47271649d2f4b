import { execSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { chromium } from 'playwright-core';

const SHOP_PAGE = `<script type="application/ld+json">{"@type":"Product","name":"Trail Shoes","image":"/shop/shoe.png","offers":{"@type":"Offer","price":"89.90","priceCurrency":"GBP"}}</script>`;

/** Serves the exported app and a one-page shop on loopback, to one browser. */
export async function startBrowser() {
  const server = createServer(async ({ url }, response) => {
    const path = new URL(url, 'http://localhost').pathname;
    const file = `dist/web${path === '/' ? '/index.html' : decodeURIComponent(path)}`;
    const isPage = path === '/' || path === '/shop/shoes';
    if (isPage) response.setHeader('content-type', 'text/html');
    response.end(
      path === '/shop/shoes' ? SHOP_PAGE : await readFile(file).catch(() => ''),
    );
  });
  await new Promise(resolve => {
    server.listen(0, '127.0.0.1', resolve);
  });
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
  });
  const origin = `http://127.0.0.1:${server.address().port}`;
  return {
    browser,
    origin,
    stop: async () => {
      await browser.close();
      server.close();
    },
  };
}

/** Times are "DD HH:mm" in January 2027, in London; the 12th is a Tuesday. */
export async function openPhone(
  { browser, origin },
  at,
  locale = 'en-GB',
  width = 390,
) {
  const context = await browser.newContext({
    locale,
    timezoneId: 'Europe/London',
    viewport: { width, height: 844 },
  });
  const page = await context.newPage();
  page.setDefaultTimeout(15_000);
  const requests = [];
  page.on('request', request => requests.push(request.url()));
  page.on('pageerror', error => console.error(error));
  const setClock = time =>
    page.clock.setFixedTime(`2027-01-${time.replace(' ', 'T')}:00Z`);
  await setClock(at);
  await page.goto(origin);

  const shown = locator => locator.filter({ visible: true }).last();
  const field = label => shown(page.getByLabel(label, { exact: true }));
  const phone = {
    page,
    context,
    requests,
    setClock,
    field,
    see: text => shown(page.getByText(text, { exact: true })).waitFor(),
    tap: (name, role = 'button') =>
      shown(page.getByRole(role, { name, exact: true })).click(),
    relaunch: async time => {
      await page.goto('about:blank');
      await setClock(time);
      await page.goto(origin);
    },
    onboard: async ({
      pay = '3000',
      period = 'month',
      shift = ['09:00', '17:30'],
      pause = '12:00',
      auto = false,
      tax = '',
    } = {}) => {
      await field('Amount').fill(pay);
      await field('Paid').selectOption(period);
      if (tax) {
        await phone.tap('Before tax', 'radio');
        await field('Tax rate (%)').fill(tax);
      }
      await phone.tap('Next');
      await field('Shift starts').fill(shift[0]);
      await field('Shift ends').fill(shift[1]);
      if (pause) {
        await phone.tap('Add a break');
        await field('Break 1 starts').fill(pause);
      }
      if (auto) await phone.tap('Auto-track', 'switch');
      await phone.tap('Finish');
    },
    add: async (name, price) => {
      await phone.tap('Add');
      await field('Name').fill(name);
      await field('Price').fill(price);
      await phone.tap('Save');
    },
    open: name => phone.tap(new RegExp(name)),
    tab: name => phone.tap(new RegExp(name), 'tab'),
  };
  return phone;
}

export const NIGHTS = {
  pay: '20',
  period: 'hour',
  shift: ['22:00', '06:00'],
  pause: '02:00',
  auto: true,
};

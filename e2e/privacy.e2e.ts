import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { hostForTests } from './host';
import { openPhone } from './phone';
import { tour, TOUR_START } from './tour';

const host = hostForTests();

function isOwnFile(request) {
  const { origin, pathname, search } = new URL(request.url());
  return (
    origin === host.origin &&
    search === '' &&
    existsSync(`dist/web${decodeURIComponent(pathname)}`)
  );
}

test('a whole journey asks for the app’s files, the pasted links and the image', async () => {
  const requests = [];
  const sockets = [];
  const phone = await openPhone(host, TOUR_START, {
    reducedMotion: 'reduce',
    prepare: page => {
      page.context().on('request', request => requests.push(request));
      page.on('websocket', socket => sockets.push(socket.url()));
    },
  });
  await tour(host, phone, () => {});
  await phone.press('useHere');
  await phone.tab('Settings');
  await phone.press('restore');
  await phone.press('rate');
  await phone.press('erase');
  await phone.press('erase');
  await phone.see('Your pay');

  const outside = requests.filter(request => !isOwnFile(request));
  assert.deepEqual(
    [...new Set(outside.map(request => request.url()))],
    ['/sold-out', '/shoes', '/shoe.png'].map(path => host.shop + path),
  );
  assert.deepEqual(
    requests.filter(request => request.method() !== 'GET'),
    [],
  );
  assert.deepEqual(sockets, []);
});

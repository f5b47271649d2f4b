import readMoney from './readMoney';

const read = (price, currency, host = 'shop.example') =>
  readMoney({ price, currency }, host);

it.each([
  [89.9, 'EUR', '89.9'],
  [19.989999999, 'EUR', '19.99'],
  ['89.90', 'EUR', '89.9'],
  ['89,90', 'EUR', '89.9'],
  ['16.798319', 'EUR', '16.8'],
  ['1.299,00', 'EUR', '1299'],
  ['1,299.50', 'USD', '1299.5'],
  ['1&nbsp;299,50&nbsp;€', 'EUR', '1299.5'],
  ['1.299 €', 'EUR', '1299'],
  ["1'299.–", 'CHF', '1299'],
  ['Fr.19.50', 'CHF', '19.5'],
  ['29€99', 'EUR', '29.99'],
  ['1,23,456', 'INR', '123456'],
  ['3,980', 'JPY', '3980'],
  ['３，９８０円', 'JPY', '3980'],
  ['24.990', 'CLP', '24990'],
  ['12.500', 'KWD', '12.5'],
  ['$9.49 - $12.49', 'USD', '9.49'],
])('reads %j in %s as %s', (price, currency, amount) => {
  expect(read(price, currency)).toEqual([
    { amount, currency, isDoubtful: false },
  ]);
});

it.each([
  0,
  -5,
  '0,00',
  '-5',
  '',
  'Sold out',
  '{{ price }}',
  '20%',
  '$9/month',
  '3 for $10',
  '1.2.3',
  '1e21',
  1e21,
])('finds no price in %j', price => {
  expect(read(price, 'USD')).toEqual([]);
});

it('refuses a number that has lost its thousands', () => {
  expect(read(24.99, 'CLP')).toEqual([]);
});

it('gives both readings of a bare 1.299', () => {
  expect(read('1.299', 'EUR')).toMatchObject([
    { amount: '1299', isDoubtful: true },
    { amount: '1.3', isDoubtful: true },
  ]);
});

it.each([
  ['5', 'eur', 'shop.example', 'EUR'],
  ['5', '€', 'shop.example', 'EUR'],
  ['5', 'PKR', 'shop.example', 'PKR'],
  ['5', undefined, 'shop.de', null],
  ['£5', undefined, 'shop.example', 'GBP'],
  ['US $5', undefined, 'shop.ca', 'USD'],
  ['$5 CAD', undefined, 'shop.example', 'CAD'],
  ['R$ 5', undefined, 'shop.example', 'BRL'],
  ['$5', undefined, 'shop.com.au', 'AUD'],
  ['$5', undefined, 'shop.com', '$'],
  ['5 kr.', undefined, 'shop.dk', 'DKK'],
  ['5 kr', undefined, 'shop.com', 'kr'],
  ['Rs 5', undefined, 'shop.pk', 'PKR'],
  ['5 грн', undefined, 'shop.example', 'грн'],
  ['from 5', undefined, 'shop.example', null],
  ['5 € TTC', undefined, 'shop.example', 'EUR'],
])(
  'takes %j, stated as %s on %s, to be in %s',
  (price, stated, host, currency) => {
    expect(read(price, stated, host)).toMatchObject([
      { amount: '5', currency },
    ]);
  },
);

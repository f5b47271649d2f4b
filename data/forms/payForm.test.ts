import { payDraftOf, readPayDraft } from './payForm';

const pay = {
  payAmount: '3000',
  payPeriod: 'month',
  isGross: true,
  taxRatePct: '25',
  currency: 'EUR',
};
const read = change => readPayDraft({ ...pay, ...change }, ',');

test('reads pay with four decimals and a tax rate with its sign', () => {
  expect(read({ payAmount: '18,1234', taxRatePct: '7,125 %' })).toEqual({
    ok: true,
    value: { ...pay, payAmount: '18.1234', taxRatePct: '7.125' },
  });
});

test.each([
  ['0', { cause: 'zero' }],
  ['-1', { cause: 'negative' }],
  ['lots', { cause: 'text' }],
  ['18,12345', { cause: 'tooManyDecimals', decimals: 4 }],
  ['1234567890123', { cause: 'tooLarge' }],
])('rule 7: names why the pay "%s" is refused', (payAmount, problem) => {
  expect(read({ payAmount })).toEqual({
    ok: false,
    problem: { payAmount: problem },
  });
});

test.each(['0', '90'])('accepts a tax rate of %s', taxRatePct => {
  expect(read({ taxRatePct }).value.taxRatePct).toBe(taxRatePct);
});

test.each([
  ['90,01', 'taxTooHigh'],
  ['1234567890123', 'taxTooHigh'],
  ['', 'empty'],
  ['-5', 'negative'],
])(
  'the tax rate "%s" blocks gross pay as %s, but not net pay',
  (taxRatePct, cause) => {
    expect(read({ taxRatePct }).problem).toEqual({ taxRatePct: { cause } });
    expect(read({ taxRatePct, isGross: false }).value.taxRatePct).toBe('0');
  },
);

test.each([
  ['.', '18.1250'],
  [',', '18,1250'],
])(
  'rule 7: unchanged fields keep their values with the mark "%s"',
  (mark, text) => {
    const stored = { ...pay, payAmount: '18.125', taxRatePct: '7.125' };
    const draft = payDraftOf(stored, mark);
    expect(draft.payAmount).toBe(text);
    expect(readPayDraft(draft, mark)).toEqual({ ok: true, value: stored });
  },
);

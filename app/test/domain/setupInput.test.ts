import { extraHeadersSchema } from '../../src/domain/extraHeaders';
import { createWholeNumberSchema } from '../../src/domain/wholeNumberInput';

describe('createWholeNumberSchema', () => {
  const schema = createWholeNumberSchema({ min: 10, max: 1000 });

  test.each([
    ['10', 10],
    [' 50 ', 50],
    ['50m', 50],
    ['50.0', 50],
    ['30 days', 30],
    ['1,000', 1000],
    ['1.000', 1000],
    ['1\u00a0000 m', 1000],
  ])('reads %j as %d', (text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  test.each(['', '9', '1001', '50.5', '-50', '1e2', '50 ft'])(
    'refuses %j with the range',
    (text) => {
      expect(schema.safeParse(text).error?.issues).toMatchObject([
        { message: 'Enter a whole number from 10 to 1000.' },
      ]);
    },
  );
});

describe('extraHeadersSchema', () => {
  const getErrorPaths = (headers: unknown) =>
    extraHeadersSchema.safeParse(headers).error?.issues.map((issue) => issue.path.join('.'));

  test('accepts a header as it is pasted', () => {
    expect(extraHeadersSchema.parse([{ name: ' CF-Access-Client-Id: ', value: 'abc\n' }])).toEqual([
      { name: 'CF-Access-Client-Id', value: 'abc' },
    ]);
  });

  test.each(['', 'X Key', 'X-Schlüssel', 'AUTHORIZATION', 'Content-Type', 'Host'])(
    'refuses the name %j',
    (name) => {
      expect(getErrorPaths([{ name, value: 'abc' }])).toEqual(['0.name']);
    },
  );

  test.each(['', 'a\r\nX-Other: b', 'café'])('refuses the value %j', (value) => {
    expect(getErrorPaths([{ name: 'X-Key', value }])).toEqual(['0.value']);
  });

  test('refuses a name that repeats in another case', () => {
    const headers = ['X-Key', 'x-key'].map((name) => ({ name, value: 'abc' }));

    expect(getErrorPaths(headers)).toEqual(['1.name']);
  });
});

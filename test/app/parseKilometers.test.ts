import { parseKilometers } from '../../src/shared/utils/parseKilometers';

test.each([
  ['49580', 49580],
  ['49.580', 49580],
  ['49,580', 49580],
  [' 49 580 KM ', 49580],
  ['49.580,5', 49580.5],
  ['49,580.5', 49580.5],
  ['1.234.567', 1234567],
  ['0', 0],
])('"%s" is %d km', (text, expectedKm) => {
  expect(parseKilometers(text)).toBe(expectedKm);
});

test.each(['', 'mucho', '-5', '49.58.0', '4958.000', '1e5'])(
  '"%s" is not a reading',
  text => {
    expect(parseKilometers(text)).toBeNaN();
  },
);

import { expect, it } from 'vitest';
import {
  formatDateTimeInput,
  parseDateTimeInput,
  parseIntegerText,
  parseNumberText,
} from './fieldValues';

it.each([
  ['12', 12],
  [' +12 ', 12],
  ['12 Min', 12],
  ['48,305', 48.305],
  ['48.', 48],
  ['  ', null],
  ['12 h', NaN],
  ['1 2', NaN],
  ['1e3', NaN],
  ['many', NaN],
])('parses the text %j of a minutes field as %s', (text, expected) => {
  expect(parseNumberText(text, 'min')).toBe(expected);
});

it.each([
  ['1.000', 1000],
  ['2,000 m', 2000],
  ['1 500', 1500],
  ['150', 150],
  ['1,5', 1.5],
])('parses the text %j of a radius field as %s', (text, expected) => {
  expect(parseIntegerText(text, 'm')).toBe(expected);
});

it.each([
  ['2027-01-11T07:15', '2027-01-11T06:15:00.000Z'],
  ['2027-07-12T07:15', '2027-07-12T05:15:00.000Z'],
  ['', null],
  ['0002-07-12T07:15', null],
])('parses the Vienna time %j as %s', (text, expectedInstant) => {
  expect(parseDateTimeInput(text)).toBe(expectedInstant);
});

it('formats an instant with its date in Vienna', () => {
  expect(formatDateTimeInput('2027-07-11T22:30:00.000Z')).toBe('2027-07-12T00:30');
});

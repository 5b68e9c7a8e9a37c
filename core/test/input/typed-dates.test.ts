import { expect, it } from 'vitest';
import { dateReadings, provenDateOrder } from '../../src/input/typed-dates';

it.each([
  '2024-03-25',
  '2024/3/25',
  '20240325',
  '25/03/2024',
  '3/25/2024',
  '25.03.24',
  '25-Mar-24',
  '25th March, 2024',
  'Monday, March 25, 2024',
  '2024-03-25 00:00:00',
  '2024-03-25T00:00:00.000Z',
  '3/25/2024 9:00 AM',
  '۲۵ مارچ ۲۰۲۴ء',
  '45376',
])('reads %s one way', typed => {
  expect(dateReadings(typed)).toEqual(['2024-03-25']);
});

it.each([
  '',
  'March 2024',
  '25/03',
  '31/02/2024',
  '25/03/202',
  '2024',
  'soon',
  '2024-03-24T19:00:00Z',
])('reads no date in "%s"', typed => {
  expect(dateReadings(typed)).toEqual([]);
});

it('gives both readings where the day could be the month', () => {
  expect(dateReadings('03/04/2024')).toEqual(['2024-04-03', '2024-03-04']);
  expect(dateReadings('04/04/2024')).toEqual(['2024-04-04']);
  expect(dateReadings('03/04/2024', 'month_first')).toEqual(['2024-03-04']);
});

it.each([
  [['03/04/2024', '25/03/2024', ''], 'day_first'],
  [['03/04/2024', '3/25/2024'], 'month_first'],
  [['03/04/2024', '2024-03-25', '25-Mar-24'], undefined],
  [['25/03/2024', '3/25/2024'], undefined],
])('takes the order of %j to be %s', (column, order) => {
  expect(provenDateOrder(column)).toBe(order);
});

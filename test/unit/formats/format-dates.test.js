import { formatFullDate, formatGroupedDate, formatShortDate, getDayGroupLabel } from '#src/core/formats/format-dates.js'

const parseLocalTime = text => new Date(text).getTime()
const NOW_MS = parseLocalTime('2027-03-10T09:41')

test.each([
  ['2027-03-10T00:00', 'Today'],
  ['2027-03-09T23:59', 'Yesterday'],
  ['2027-03-09T00:00', 'Yesterday'],
  ['2027-03-08T23:59', 'Earlier'],
  ['2027-03-12T08:00', 'Today']
])('groups %s under %s', (time, expectedLabel) => {
  expect(getDayGroupLabel(parseLocalTime(time), NOW_MS)).toBe(expectedLabel)
})

test.each([
  ['2027-03-10T09:12', '09:12'],
  ['2027-03-09T16:47', '9 Mar'],
  ['2025-01-06T16:47', '6 Jan 2025']
])('formats %s as the short date %s', (time, expectedText) => {
  expect(formatShortDate(parseLocalTime(time), NOW_MS)).toBe(expectedText)
})

test('formats a time in the Yesterday group without its day', () => {
  expect(formatGroupedDate(parseLocalTime('2027-03-09T16:47'), NOW_MS)).toBe('16:47')
})

test('formats a full date with its year and time', () => {
  expect(formatFullDate(NOW_MS)).toBe('10 Mar 2027, 09:41')
})

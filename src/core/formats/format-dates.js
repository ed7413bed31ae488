// Date labels in the device's time zone.

import dayjs from 'dayjs'

export function getDayGroupLabel (timeMs, nowMs) {
  const startOfToday = dayjs(nowMs).startOf('day')
  if (timeMs >= startOfToday.valueOf()) return 'Today'
  return timeMs >= startOfToday.subtract(1, 'day').valueOf() ? 'Yesterday' : 'Earlier'
}

// "09:12" today, "6 Jan" this year, otherwise "6 Jan 2025".
export function formatShortDate (timeMs, nowMs) {
  const date = dayjs(timeMs)
  if (date.isSame(nowMs, 'day')) return date.format('HH:mm')
  return date.format(date.isSame(nowMs, 'year') ? 'D MMM' : 'D MMM YYYY')
}

// Below a "Yesterday" label the day is already known, so the time is shown.
export function formatGroupedDate (timeMs, nowMs) {
  return getDayGroupLabel(timeMs, nowMs) === 'Earlier' ? formatShortDate(timeMs, nowMs) : dayjs(timeMs).format('HH:mm')
}

export function formatFullDate (timeMs) {
  return dayjs(timeMs).format('D MMM YYYY, HH:mm')
}

// The search filters, and the SQL condition on the alias `files` that applies them.

import { describeSource } from '#src/core/library/listing-sources.js'

const DAY_MS = 24 * 60 * 60 * 1000

export const DATE_RANGES = [
  { id: 'day', label: 'Past 24 hours', maxAgeDays: 1 },
  { id: 'week', label: 'Past week', maxAgeDays: 7 },
  { id: 'month', label: 'Past month', maxAgeDays: 31 },
  { id: 'year', label: 'Past year', maxAgeDays: 365 },
  { id: 'older', label: 'Over a year ago', minAgeDays: 365 }
]

/** filters is { typeGroup?, directoryId?, dateRangeId? }. The SQL condition extraTypes widens the type filter. */
export async function buildFilterCondition (library, { typeGroup, directoryId, dateRangeId }, extraTypes) {
  const conditions = ['1']
  const params = []
  function addCondition (sql, ...values) {
    conditions.push(sql)
    params.push(...values)
  }

  if (typeGroup) addCondition(extraTypes ? `(type_group = ? OR ${extraTypes})` : 'type_group = ?', typeGroup)
  if (directoryId) {
    const subtree = await describeSource(library, { type: 'subtree', directoryId })
    addCondition(subtree.where, ...subtree.params)
  }
  const dateRange = DATE_RANGES.find(({ id }) => id === dateRangeId)
  if (dateRange?.maxAgeDays) addCondition('created_at >= ?', library.getTime() - dateRange.maxAgeDays * DAY_MS)
  if (dateRange?.minAgeDays) addCondition('created_at < ?', library.getTime() - dateRange.minAgeDays * DAY_MS)
  return { sql: conditions.join(' AND '), params }
}

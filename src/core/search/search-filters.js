// The search filters, and the SQL condition on the alias `files` that applies them.

import { SELECT_SUBTREE_IDS } from '#src/core/library/listing-sources.js'

const DAY_MS = 24 * 60 * 60 * 1000

export const DATE_RANGES = [
  { id: 'day', label: 'Past 24 hours', maxAgeDays: 1 },
  { id: 'week', label: 'Past week', maxAgeDays: 7 },
  { id: 'month', label: 'Past month', maxAgeDays: 31 },
  { id: 'year', label: 'Past year', maxAgeDays: 365 },
  { id: 'older', label: 'Over a year ago', minAgeDays: 365 }
]

// A query of its own: as a subquery of a full-text search, SQLite scans every directory at each step of the recursion.
async function readSubtreeIdsJson ({ database }, directoryId) {
  const [{ ids }] = await database.query(`SELECT json_group_array(id) AS ids FROM (${SELECT_SUBTREE_IDS})`, [directoryId])
  return ids
}

/** filters is { typeGroup?, directoryId?, dateRangeId? }. The SQL in extraTypeCondition widens the type filter. */
export async function buildFilterCondition (library, { typeGroup, directoryId, dateRangeId }, extraTypeCondition) {
  const conditions = ['1']
  const params = []
  function addCondition (sql, ...values) {
    conditions.push(sql)
    params.push(...values)
  }

  if (typeGroup) addCondition(extraTypeCondition ? `(type_group = ? OR ${extraTypeCondition})` : 'type_group = ?', typeGroup)
  if (directoryId) addCondition('directory_id IN (SELECT value FROM json_each(?))', await readSubtreeIdsJson(library, directoryId))
  const dateRange = DATE_RANGES.find(({ id }) => id === dateRangeId)
  if (dateRange?.maxAgeDays) addCondition('created_at >= ?', library.getTime() - dateRange.maxAgeDays * DAY_MS)
  if (dateRange?.minAgeDays) addCondition('created_at < ?', library.getTime() - dateRange.minAgeDays * DAY_MS)
  return { sql: conditions.join(' AND '), params }
}

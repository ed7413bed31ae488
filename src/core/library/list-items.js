// Sorted listings, paged by key so that a page costs the same wherever it starts.

import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'

import { describeSource } from './listing-sources.js'
import { toDirectory, toFile } from './records.js'

export const PAGE_SIZE = 60

// The last column of each order is unique. An index in schema/library.js serves each of them.
const FILE_ORDER_COLUMNS = {
  name: ['sort_key', 'row_id'],
  createdAt: ['created_at', 'row_id'],
  modifiedAt: ['modified_at', 'row_id'],
  size: ['size_bytes', 'row_id'],
  type: ['extension', 'sort_key', 'row_id']
}

function describeFiles (source, { sortKey = 'name', sortDirection }) {
  if (source.fixedOrderColumn) return { ...source, orderColumns: [source.fixedOrderColumn], isDescending: false }
  // A unary plus hides a column's indexes from the planner.
  const orderColumns = FILE_ORDER_COLUMNS[sortKey].map(column => source.ignoresOrderIndex ? `+${column}` : column)
  return { ...source, orderColumns, isDescending: sortDirection === 'desc' }
}

// Directories have no size or type of their own, so those orders list them from A to Z.
function describeDirectories ({ directory }, { sortKey = 'name', sortDirection }) {
  const isByDate = sortKey === 'createdAt' || sortKey === 'modifiedAt'
  return {
    from: `${directory.isVault ? 'directories' : 'non_vault_directories'} AS listed`,
    where: 'parent_id = ?',
    params: [directory.id],
    orderColumns: [isByDate ? 'created_at' : 'sort_key', 'id'],
    isDescending: sortDirection === 'desc' && (isByDate || sortKey === 'name')
  }
}

function buildSelect ({ from, where, params, orderColumns, isDescending }, { columns, afterKey, limit = -1 }) {
  const keyCondition = afterKey ? `AND (${orderColumns}) ${isDescending ? '<' : '>'} (${afterKey.map(() => '?')})` : ''
  const order = orderColumns.map(column => `${column} ${isDescending ? 'DESC' : 'ASC'}`)
  return { sql: `SELECT ${columns} FROM ${from} WHERE ${where} ${keyCondition} ORDER BY ${order} LIMIT ?`, params: [...params, ...afterKey ?? [], limit] }
}

// Returns one array for each of `columns`. They arrive as JSON, because the JavaScript thread would build an object for each row.
async function selectColumns (database, query, columns) {
  const aliases = columns.map((_, index) => `column_${index}`)
  const { sql, params } = buildSelect(query, { columns: columns.map((column, index) => `${column} AS ${aliases[index]}`) })
  const [row] = await database.query(`SELECT ${aliases.map(alias => `json_group_array(${alias}) AS ${alias}`)} FROM (${sql})`, params)
  return aliases.map(alias => JSON.parse(row[alias]))
}

async function selectPage (database, query, { columns, afterKey, limit }) {
  const keyColumns = query.orderColumns.map((column, index) => `${column} AS key_${index}`)
  const { sql, params } = buildSelect(query, { columns: `${columns}, ${keyColumns}`, afterKey, limit: limit + 1 })
  const rows = await database.query(sql, params)
  if (rows.length <= limit) return { rows, nextKey: null }
  return { rows: rows.slice(0, limit), nextKey: query.orderColumns.map((_, index) => rows[limit - 1][`key_${index}`]) }
}

async function listDirectoryPage (database, query, options) {
  const columns = 'listed.*, (SELECT count(*) FROM directories WHERE parent_id = listed.id) AS directory_count'
  const { rows, nextKey } = await selectPage(database, query, { ...options, columns })
  return {
    items: rows.map(row => ({ ...toDirectory(row), itemCount: row.file_count + row.directory_count })),
    nextCursor: nextKey && { kind: 'directory', afterKey: nextKey }
  }
}

async function listFilePage (database, query, options) {
  const { rows, nextKey } = await selectPage(database, query, { ...options, columns: 'files.*' })
  return { items: rows.map(toFile), nextCursor: nextKey && { kind: 'file', afterKey: nextKey } }
}

/** Directories come before files. The page on which they end may hold up to twice `limit` items. */
export async function listItems (library, { listing, cursor = null, limit = PAGE_SIZE, itemKind }) {
  const source = await describeSource(library, listing.source, listing)
  const getOptions = kind => ({ limit, afterKey: cursor?.kind === kind ? cursor.afterKey : undefined })

  const hasDirectories = source.directory && itemKind !== 'file' && cursor?.kind !== 'file'
  const directoryPage = hasDirectories
    ? await listDirectoryPage(library.database, describeDirectories(source, listing), getOptions('directory'))
    : { items: [], nextCursor: null }
  if (directoryPage.nextCursor || itemKind === 'directory') return directoryPage

  const filePage = await listFilePage(library.database, describeFiles(source, listing), getOptions('file'))
  return { items: [...directoryPage.items, ...filePage.items], nextCursor: filePage.nextCursor }
}

/** The ids of a whole listing's files, in its order. */
export async function listFileIds (library, { listing, typeGroup }) {
  const query = describeFiles(await describeSource(library, listing.source, listing), listing)
  // The unary plus keeps the planner on the index of the listing itself.
  const filter = typeGroup && { where: `${query.where} AND +type_group = ?`, params: [...query.params, typeGroup] }
  const [fileIds] = await selectColumns(library.database, { ...query, ...filter }, ['files.id'])
  return fileIds
}

/** What "Select all" selects: { kind, id, sizeBytes } of every item but the system directories. */
export async function listSelectableItems (library, { listing }) {
  const source = await describeSource(library, listing.source, listing)
  const items = []
  async function addItems (kind, query, idColumn) {
    const [ids, sizes] = await selectColumns(library.database, query, [idColumn, 'size_bytes'])
    await forEachInSlices(ids, (id, index) => items.push({ kind, id, sizeBytes: sizes[index] }))
  }

  if (source.directory) {
    const query = describeDirectories(source, listing)
    await addItems('directory', { ...query, where: `${query.where} AND is_system = 0` }, 'id')
  }
  await addItems('file', describeFiles(source, listing), 'files.id')
  return items
}

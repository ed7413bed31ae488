// Finds the charts and pictures of a sheet, which the table does not draw. `workbook` is read with SheetJS's `bookFiles`.

const DRAWING_TYPES = ['chart', 'picture']
const DRAWING_TYPES_BY_RELATIONSHIP = { chart: 'chart', chartEx: 'chart', image: 'picture' }
// The `ot` field of an Obj record in [MS-XLS].
const DRAWING_TYPES_BY_OBJECT_TYPE = { 5: 'chart', 8: 'picture' }

const readAttribute = (tag, name) => tag.match(new RegExp(`\\s${name}="([^"]*)"`))?.[1] ?? ''

// Returns [{ id, type, target, partPath }] for a part of an XLSX package. `partPath` starts with a slash.
function listRelationships (files, partPath) {
  const content = files?.[partPath.slice(1).replace(/[^/]*$/, '_rels/$&.rels')]?.content ?? []
  const tags = new TextDecoder().decode(Uint8Array.from(content)).match(/<Relationship\s[^<>]*>/g) ?? []
  return tags.map(tag => ({ id: readAttribute(tag, 'Id'), type: readAttribute(tag, 'Type').split('/').at(-1), target: readAttribute(tag, 'Target'), partPath }))
}

// Some programs write an empty drawing part for every sheet, so only what a drawing refers to counts.
function listPackageDrawings ({ files, Workbook: properties }, sheetIndex) {
  const listTargetRelationships = ({ target, partPath }) => listRelationships(files, new URL(target, `file://${partPath}`).pathname)
  return listRelationships(files, '/xl/workbook.xml')
    .filter(({ id }) => id === properties?.Sheets?.[sheetIndex]?.id)
    .flatMap(listTargetRelationships)
    .filter(({ type }) => type === 'drawing')
    .flatMap(listTargetRelationships)
    .map(({ type }) => DRAWING_TYPES_BY_RELATIONSHIP[type])
}

// Returns those of DRAWING_TYPES that the sheet holds.
export function listSheetDrawings (workbook, sheetIndex) {
  const sheet = workbook.Sheets[workbook.SheetNames[sheetIndex]]
  const types = [
    sheet['!type'],
    ...Object.values(sheet['!objects'] ?? []).map(({ cmo: [, objectType] }) => DRAWING_TYPES_BY_OBJECT_TYPE[objectType]),
    ...listPackageDrawings(workbook, sheetIndex)
  ]
  return DRAWING_TYPES.filter(type => types.includes(type))
}

// The built-in categories. A file is in one when it meets every part of the rule.

export const SMART_CATEGORIES = [
  { id: 'images', name: 'Images', rule: { typeGroups: ['image'] } },
  { id: 'videos', name: 'Videos', rule: { typeGroups: ['video'] } },
  { id: 'audio', name: 'Audio', rule: { typeGroups: ['audio'] } },
  { id: 'documents', name: 'Documents', rule: { typeGroups: ['document'] } },
  { id: 'code-and-text', name: 'Code & Text', rule: { typeGroups: ['code', 'text'] } },
  { id: 'archives', name: 'Archives', rule: { typeGroups: ['archive'] } },
  { id: 'large-files', name: 'Large files', rule: { minSizeBytes: 100_000_000 } },
  { id: 'recent', name: 'Recent', rule: { addedWithinDays: 7 } }
]

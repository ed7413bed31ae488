// The sort keys and directions with their labels.

export const SORT_KEY_OPTIONS = [
  { value: 'name', label: 'Name' },
  { value: 'createdAt', label: 'Date added' },
  { value: 'modifiedAt', label: 'Date modified' },
  { value: 'size', label: 'Size' },
  { value: 'type', label: 'Type' }
]

export const SORT_DIRECTION_OPTIONS = [
  { value: 'asc', label: 'Ascending' },
  { value: 'desc', label: 'Descending' }
]

export const getOptionLabel = (options, value) => options.find(option => option.value === value).label

// The name of each type group on screen.

export const TYPE_GROUP_LABELS = {
  image: 'Images',
  video: 'Videos',
  audio: 'Audio',
  document: 'Documents',
  text: 'Text',
  code: 'Code',
  archive: 'Archives',
  other: 'Other'
}

// Decodes the names of central directory records that are not plain ASCII.

import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'
import { splitIntoBatches } from '#src/core/utilities/split-into-batches.js'

const NON_ASCII_PATTERN = /[\x80-\xff]/

// Bounds a message to the conversion worker. The first batch decides the encoding of unflagged names.
const DECODE_BATCH_SIZE = 2000

/** Returns a Map from a record's index to its name. */
export async function decodeRecordNames (conversionWorker, records) {
  const flaggedIndexes = []
  const unflaggedIndexes = []
  await forEachInSlices(records, ({ rawName, isUtf8 }, index) => {
    if (NON_ASCII_PATTERN.test(rawName)) (isUtf8 ? flaggedIndexes : unflaggedIndexes).push(index)
  })

  const namesByIndex = new Map()
  async function decodeNames (indexes, encoding) {
    for (const batch of splitIntoBatches(indexes, DECODE_BATCH_SIZE)) {
      const result = await conversionWorker.run('decodeEntryNames', { rawNames: batch.map(index => records[index].rawName), encoding })
      batch.forEach((recordIndex, batchIndex) => namesByIndex.set(recordIndex, result.names[batchIndex]))
      encoding = result.encoding
    }
  }
  await decodeNames(flaggedIndexes, 'utf-8')
  await decodeNames(unflaggedIndexes)
  return namesByIndex
}

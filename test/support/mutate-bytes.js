// A fast-check arbitrary of damaged copies of a valid file: some bytes overwritten, and sometimes truncated.

import fc from 'fast-check'

export function createMutationArbitrary (bytes) {
  const position = fc.nat(bytes.length - 1)
  const edits = fc.array(fc.tuple(position, fc.nat(255)), { minLength: 1, maxLength: 6 })
  return fc.tuple(edits, fc.option(position, { freq: 2, nil: undefined })).map(([editList, length]) => {
    const mutatedBytes = bytes.slice()
    for (const [index, value] of editList) mutatedBytes[index] = value
    return mutatedBytes.slice(0, length)
  })
}

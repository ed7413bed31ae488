// A cheap digest of a file's start, middle and end. It only rules files out, so a collision costs a full hash and nothing else.

const SAMPLE_LENGTH = 512
const FNV_OFFSET_BASIS = 0x811C9DC5
const FNV_PRIME = 0x01000193

function getSampleRanges (sizeBytes) {
  if (sizeBytes <= 3 * SAMPLE_LENGTH) return [{ position: 0, length: sizeBytes }]
  const lastPosition = sizeBytes - SAMPLE_LENGTH
  return [0, Math.floor(lastPosition / 2), lastPosition].map(position => ({ position, length: SAMPLE_LENGTH }))
}

export async function computeSampleHash (fileSystem, { path, sizeBytes }) {
  let hash = FNV_OFFSET_BASIS
  for (const range of getSampleRanges(sizeBytes)) {
    const bytes = await fileSystem.readBytes(path, range)
    for (let index = 0; index < bytes.length; index++) hash = Math.imul(hash ^ bytes[index], FNV_PRIME)
  }
  return (hash >>> 0).toString(16)
}

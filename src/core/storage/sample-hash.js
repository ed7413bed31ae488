// A cheap digest of a file's start and middle. It only rules files out, so a collision costs a full hash and nothing else.

const SAMPLE_LENGTH = 512
const FNV_OFFSET_BASIS = 0x811C9DC5
const FNV_PRIME = 0x01000193

function getSampleRanges (sizeBytes) {
  if (sizeBytes <= 2 * SAMPLE_LENGTH) return [{ position: 0, length: sizeBytes }]
  return [0, Math.floor(sizeBytes / 2)].map(position => ({ position, length: SAMPLE_LENGTH }))
}

export async function computeSampleHash (fileSystem, { path, sizeBytes }) {
  const samples = await Promise.all(getSampleRanges(sizeBytes).map(range => fileSystem.readBytes(path, range)))
  let hash = FNV_OFFSET_BASIS
  for (const bytes of samples) {
    for (let index = 0; index < bytes.length; index++) hash = Math.imul(hash ^ bytes[index], FNV_PRIME)
  }
  return (hash >>> 0).toString(16)
}

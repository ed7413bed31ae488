// A stored file as the source that the readers in src/core/formats take.

export function createFileSource ({ fileSystem, paths }, file) {
  const path = paths.getFilePath(file)
  return {
    sizeBytes: file.sizeBytes,
    readBytes: (position, length) => fileSystem.readBytes(path, { position, length }),
    readBase64: (position, length) => fileSystem.readBase64(path, { position, length })
  }
}

// Records what the system share sheet would receive.

export function createFakeShareSheet ({ fileSystem, onShare }) {
  const requests = []

  async function readSharedFile (path) {
    const { cacheDirectory } = await fileSystem.getBaseDirectories()
    // Android's FileProvider yields a null URI for any other location.
    if (!path.startsWith(`${cacheDirectory}/`)) throw new Error(`shareSheet: path ${path} is outside ${cacheDirectory}`)
    if (!await fileSystem.exists(path)) throw new Error(`shareSheet: path ${path} does not exist`)
    return { name: path.split('/').at(-1), bytes: fileSystem.getBytes(path) }
  }

  async function recordRequest ({ paths, mimeType }) {
    if (paths.length === 0) throw new Error('shareSheet: paths is empty')
    const files = await Promise.all(paths.map(readSharedFile))
    requests.push({ files, mimeType })
    onShare?.(files)
  }

  return {
    shareFiles: ({ paths }) => recordRequest({ paths }),
    openInOtherApp: ({ path, mimeType }) => recordRequest({ paths: [path], mimeType }),
    getRequests: () => requests
  }
}

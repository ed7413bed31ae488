// Loads the build's chunks on demand. ES modules do not load from file:// URLs, so each chunk is a classic
// script that calls defineChunk({ name, dependencyNames, factory }); see scripts/build-webview/.

// `executeScript(name)` must run the named chunk's script in this global scope.
export function createChunkLoader (executeScript) {
  const definitions = new Map()
  const executions = new Map()
  const exportsByName = new Map()

  self.defineChunk = definition => definitions.set(definition.name, definition)

  async function loadDefinition (name) {
    if (!executions.has(name)) executions.set(name, executeScript(name))
    await executions.get(name)
    return definitions.get(name)
  }

  async function loadWithDependencies (name, visitedNames) {
    if (visitedNames.has(name)) return
    visitedNames.add(name)
    const { dependencyNames } = await loadDefinition(name)
    await Promise.all(dependencyNames.map(dependencyName => loadWithDependencies(dependencyName, visitedNames)))
  }

  function requireChunk (specifier) {
    const name = specifier.replace('./', '')
    if (!exportsByName.has(name)) {
      exportsByName.set(name, {})
      definitions.get(name).factory(exportsByName.get(name), requireChunk, importChunk)
    }
    return exportsByName.get(name)
  }

  async function importChunk (name) {
    await loadWithDependencies(name, new Set())
    return requireChunk(name)
  }

  // The script of a chunk as text, for a Worker, which cannot load file:// URLs.
  async function getChunkSource (name) {
    const { dependencyNames, factory } = await loadDefinition(name)
    return `defineChunk({ ...${JSON.stringify({ name, dependencyNames })}, factory: ${factory} })`
  }

  return { importChunk, getChunkSource }
}

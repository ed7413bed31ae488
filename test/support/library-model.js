// A simple model of the library: a Map from each item's path to its content, which is null for a directory.

export const FIXED_PATHS = ['Browse', 'Browse/Inbox', 'Vault']

export const createModel = () => new Map(FIXED_PATHS.map(path => [path, null]))

const getParent = path => path.slice(0, path.lastIndexOf('/'))
const getName = path => path.slice(path.lastIndexOf('/') + 1)
const isWithin = (path, ancestorPath) => path === ancestorPath || path.startsWith(`${ancestorPath}/`)
const listSubtree = (model, rootPath) => [...model].filter(([path]) => isWithin(path, rootPath))

function getFreePath (model, parentPath, rawName, isFile) {
  const name = rawName.normalize('NFC')
  const [, stem = name, extension = ''] = (isFile && /^(.+)(\.\w+)$/.exec(name)) || []
  const takenPaths = [...model.keys()].map(path => path.toLowerCase())
  let path = `${parentPath}/${name}`
  for (let number = 2; takenPaths.includes(path.toLowerCase()); number++) path = `${parentPath}/${stem} (${number})${extension}`
  return path
}

function addSubtree (model, entries, { parentPath, name }) {
  const [rootPath, rootContent] = entries.reduce((shortest, entry) => entry[0].length < shortest[0].length ? entry : shortest)
  const newRootPath = getFreePath(model, parentPath, name, rootContent !== null)
  return new Map([...model, ...entries.map(([path, content]) => [newRootPath + path.slice(rootPath.length), content])])
}

const removeSubtree = (model, rootPath) => new Map([...model].filter(([path]) => !isWithin(path, rootPath)))

// Each returns the next model.
export const MODEL_OPERATIONS = {
  import: (model, { targetPath, name, content }) => (
    addSubtree(model, [['', content]], { parentPath: targetPath === 'Browse' ? 'Browse/Inbox' : targetPath, name })
  ),
  createDirectory: (model, { targetPath, name }) => addSubtree(model, [['', null]], { parentPath: targetPath, name }),
  rename: (model, { itemPath, name }) => (
    addSubtree(removeSubtree(model, itemPath), listSubtree(model, itemPath), { parentPath: getParent(itemPath), name })
  ),
  delete: (model, { itemPath }) => removeSubtree(model, itemPath),
  copy (model, { itemPath, targetPath }) {
    const parentPath = targetPath === 'Browse' && model.get(itemPath) !== null ? 'Browse/Inbox' : targetPath
    return addSubtree(model, listSubtree(model, itemPath), { parentPath, name: getName(itemPath) })
  },
  move (model, { itemPath, targetPath }) {
    const isFileIntoRoot = targetPath === 'Browse' && model.get(itemPath) !== null
    if (isFileIntoRoot || isWithin(targetPath, itemPath) || getParent(itemPath) === targetPath) return model
    return addSubtree(removeSubtree(model, itemPath), listSubtree(model, itemPath), { parentPath: targetPath, name: getName(itemPath) })
  }
}

// Arranges the entries that will be extracted as a tree for importTree.

import { forEachInSlices } from '#src/core/utilities/for-each-in-slices.js'

import { assertEntryCount } from './central-directory.js'

const createNode = (name, depth) => ({ name, depth, files: [], directories: [] })

/** Returns { tree, depth }. The root has depth 0. Directories that paths only imply count towards the entry limit. */
export async function buildEntryTree (entries) {
  const tree = createNode('', 0)
  const nodesByPath = new Map([['', tree]])
  let depth = 0

  function getNode (path) {
    if (!nodesByPath.has(path)) {
      assertEntryCount(nodesByPath.size)
      const parent = getParentNode(path)
      const node = createNode(path.slice(path.lastIndexOf('/') + 1), parent.depth + 1)
      parent.directories.push(node)
      nodesByPath.set(path, node)
      depth = Math.max(depth, node.depth)
    }
    return nodesByPath.get(path)
  }

  function getParentNode (path) {
    return getNode(path.slice(0, Math.max(0, path.lastIndexOf('/'))))
  }

  await forEachInSlices(entries, entry => {
    if (entry.skipReason) return
    if (entry.isDirectory) getNode(entry.path)
    else getParentNode(entry.path).files.push(entry)
  })
  return { tree, depth }
}

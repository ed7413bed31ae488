// Swift and Kotlin sources parse, and XML files and property lists are well-formed. Types are not checked.

import { fileURLToPath } from 'node:url'

import { Language, Parser } from 'web-tree-sitter'

const LANGUAGES = [
  { name: 'swift', directory: 'ios', namePattern: /\.swift$/ },
  { name: 'kotlin', directory: 'android', namePattern: /\.kt$/ }
]

function findErrorNode (node) {
  const child = node.children.find(({ hasError }) => hasError)
  return child && !node.isError ? findErrorNode(child) : node
}

async function findSyntaxErrors (project, { name, directory, namePattern }) {
  const parser = new Parser()
  parser.setLanguage(await Language.load(fileURLToPath(import.meta.resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`))))
  return project.listFiles(directory, namePattern).flatMap(path => {
    const { rootNode } = parser.parse(project.readText(path))
    return rootNode.hasError ? [`${path}:${findErrorNode(rootNode).startPosition.row + 1}: syntax error`] : []
  })
}

export async function findProblems (project) {
  const xmlPaths = ['ios', 'android'].flatMap(directory => project.listFiles(directory, /\.(xml|plist|entitlements|xcprivacy|xcscheme)$/))
  for (const path of xmlPaths) project.readXml(path)

  await Parser.init()
  const problems = []
  for (const language of LANGUAGES) problems.push(...await findSyntaxErrors(project, language))
  return problems
}

// Usage: node scripts/generate-licenses.mjs [--check]
// Writes the list that the licences screen shows, from the installed packages and assets/licenses/components.json.
// With --check, it writes nothing and fails when the list is out of date.

import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url))
const OUTPUT_PATH = join(ROOT_DIRECTORY, 'assets/licenses/packages.json')
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i
// Runtime packages depend on these, but they only run on the build machine.
const BUILD_TOOL_PATTERN = new RegExp(`^(${[
  '@babel/(?!runtime).*', 'babel-.*', 'metro-source-map', '@types/.*', 'hermes-compiler', 'react-devtools-core', 'typeorm',
  '@react-native/(codegen|community-cli-plugin|gradle-plugin)', '@expo/config-plugins', 'commander', 'yargs', 'glob', 'tinyglobby'
].join('|')})$`)

const readJson = path => JSON.parse(readFileSync(path, 'utf8'))
const readText = path => readFileSync(path, 'utf8').replaceAll('\r', '').replaceAll('\f', '').trim()

function findPackageDirectory (name, fromDirectory) {
  const directory = join(fromDirectory, 'node_modules', name)
  if (existsSync(directory)) return directory
  if (dirname(fromDirectory) === fromDirectory) throw new Error(`package ${name} is not installed`)
  return findPackageDirectory(name, dirname(fromDirectory))
}

function describePackage (directory) {
  const { name, license, licenses } = readJson(join(directory, 'package.json'))
  const licenseFiles = readdirSync(directory, { withFileTypes: true }).filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
  return {
    name,
    license: license?.type ?? license ?? licenses?.map(({ type }) => type).join(' OR ') ?? 'See text',
    text: licenseFiles.map(entry => entry.name).sort().map(fileName => readText(join(directory, fileName))).join('\n\n')
  }
}

// A Set's iterator also visits the directories that are added on the way.
function listShippedPackages () {
  const directories = new Set([ROOT_DIRECTORY])
  for (const directory of directories) {
    const { dependencies = {}, optionalDependencies = {} } = readJson(join(directory, 'package.json'))
    const names = Object.keys(dependencies).filter(name => !BUILD_TOOL_PATTERN.test(name) && !(name in optionalDependencies))
    for (const name of names) directories.add(findPackageDirectory(name, directory))
  }
  const packagesByName = new Map([...directories].slice(1).reverse().map(describePackage).map(entry => [entry.name, entry]))
  return [...packagesByName.keys()].sort().map(name => packagesByName.get(name))
}

// Fonts and native libraries, which npm does not describe.
function listComponents () {
  return readJson(join(ROOT_DIRECTORY, 'assets/licenses/components.json'))
    .map(({ textPath, ...component }) => ({ ...component, text: textPath ? readText(join(ROOT_DIRECTORY, textPath)) : '' }))
}

// Many packages share a text, so each distinct text is stored once.
function buildLicenseList () {
  const texts = []
  function indexText ({ text, ...entry }) {
    if (text && !texts.includes(text)) texts.push(text)
    return { ...entry, textIndex: text ? texts.indexOf(text) : null }
  }
  return { components: listComponents().map(indexText), packages: listShippedPackages().map(indexText), texts }
}

const formatList = ([key, values]) => `"${key}": [\n${values.map(value => JSON.stringify(value)).join(',\n')}\n]`
const json = `{\n${Object.entries(buildLicenseList()).map(formatList).join(',\n')}\n}\n`

if (!process.argv.includes('--check')) writeFileSync(OUTPUT_PATH, json)
else if (readFileSync(OUTPUT_PATH, 'utf8') !== json) throw new Error(`${OUTPUT_PATH} is out of date: run node scripts/generate-licenses.mjs`)

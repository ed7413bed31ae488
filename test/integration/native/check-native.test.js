// Plants one fault at a time in a copy of the projects, and expects check:native to name it.

import { spawnSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const COPIED_PATHS = ['android', 'ios', 'assets/fonts', 'package.json', 'src/core', 'src/platform']
const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/sheaf/files'
const RELEASE_MANIFEST_PATH = 'android/app/src/release/AndroidManifest.xml'

// [fault, checkName, path, original text, replacement, expected output]
const FAULTS = [
  ['a Swift syntax error', 'syntax', 'ios/Shared/Store.swift', 'func prepareDirectory()', 'func prepareDirectory(', /Store\.swift:\d+: syntax error/],
  ['a Kotlin syntax error', 'syntax', `${KOTLIN_DIRECTORY}/store/Store.kt`, '"store")', '"store"', /Store\.kt:\d+: syntax error/],
  ['a malformed manifest', 'syntax', RELEASE_MANIFEST_PATH, '</manifest>', '<manifest>', /AndroidManifest\.xml is not well-formed/],
  ['a source missing from its target', 'xcode-project', 'ios/Sheaf.xcodeproj/project.pbxproj', /.*ShareView\.swift in Sources \*\/,\n/, '', /ShareView\.swift is missing from target ShareExtension/],
  ['a shared source missing from one target', 'xcode-project', 'ios/Sheaf.xcodeproj/project.pbxproj', /.*StoreDatabase\.swift in Sources \*\/,\n/, '', /StoreDatabase\.swift is missing from target/],
  ['an extension that is not embedded', 'xcode-project', 'ios/Sheaf.xcodeproj/project.pbxproj', /.*ShareExtension\.appex in Embed Foundation Extensions \*\/,\n/, '', /does not build and embed ShareExtension/],
  ['mismatched App Group ids', 'app-group', 'ios/ShareExtension/ShareExtension.entitlements', 'group.app.sheaf.files', 'group.app.sheaf', /ShareExtension\.entitlements has App Group group\.app\.sheaf,/],
  ['a JavaScript call with no native method', 'native-methods', 'src/platform/file-provider.js', 'SheafFiles.signalChange', 'SheafFiles.signalAll', /SheafFiles\.signalAll .* on ios[^]*on android/],
  ['a JavaScript call with an extra argument', 'native-methods', 'src/platform/monotonic-clock.js', 'SheafClock.getTimeMs()', 'SheafClock.getTimeMs(1)', /SheafClock\.getTimeMs with 1 arguments/],
  ['a Swift selector that differs from its export', 'native-methods', 'ios/Sheaf/Modules/ClockModule.swift', 'reject:', 'rejecter:', /SheafClock\.getTimeMs .* on ios/],
  ['a missing FTS5 flag on Android', 'fts5', 'android/gradle.properties', 'nitroSqliteFlags', '# nitroSqliteFlags', /gradle\.properties: nitroSqliteFlags lacks/],
  ['SQLite flags that are not a CMake list', 'fts5', 'android/gradle.properties', '=1;-D', '=1 -D', /lacks -DSQLITE_ENABLE_FTS5=1[^]*lacks -DSQLITE_TEMP_STORE=3/],
  ['a missing FTS5 flag on iOS', 'fts5', 'ios/Podfile', "'SQLITE_ENABLE_FTS5=1'", '', /Podfile: target RNNitroSQLite lacks/],
  ['INTERNET declared in the release manifest', 'release-manifest', RELEASE_MANIFEST_PATH, 'INTERNET" tools:node="remove"', 'INTERNET"', /INTERNET from android\/app\/src\/release/],
  ['INTERNET merged in from a library', 'release-manifest', RELEASE_MANIFEST_PATH, /.*permission\.INTERNET.*/, '', /INTERNET from node_modules\/react-native-blob-util/],
  ['a misspelled SQL resource', 'references', `${KOTLIN_DIRECTORY}/share/ShareSession.kt`, 'insert-pending-import', 'insert-pending', /SQL resource insert-pending does not exist/]
]

let rootDirectory

function runChecks (...checkNames) {
  return spawnSync(process.execPath, ['scripts/check-native/run.mjs', '--root', rootDirectory, ...checkNames], { encoding: 'utf8' })
}

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-check-native-'))
  const filter = sourcePath => !/\/(Pods|build|\.gradle|\.cxx)$/.test(sourcePath)
  for (const copiedPath of COPIED_PATHS) cpSync(copiedPath, path.join(rootDirectory, copiedPath), { recursive: true, filter })
  symlinkSync(path.resolve('node_modules'), path.join(rootDirectory, 'node_modules'))
})

afterEach(() => rmSync(rootDirectory, { recursive: true }))

test('passes on an unchanged copy', () => {
  const { status, stdout } = runChecks(...new Set(FAULTS.map(([, checkName]) => checkName)))

  expect(stdout).not.toContain('FAIL')
  expect(status).toBe(0)
})

test.each(FAULTS)('fails on %s', (_, checkName, relativePath, originalText, replacement, expectedOutput) => {
  const filePath = path.join(rootDirectory, relativePath)
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(originalText, replacement))

  const { status, stdout } = runChecks(checkName)

  expect(stdout).toMatch(expectedOutput)
  expect(status).toBe(1)
})

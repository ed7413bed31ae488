// Each JavaScript call of a Sheaf* module has a method with the same arguments on both systems, and each event has a sender.

import babel from '@babel/core'

import { findMatches } from '../project.mjs'

const ANDROID_MODULES_DIRECTORY = 'android/app/src/main/java/app/sheaf/files/modules'
const IOS_MODULES_DIRECTORY = 'ios/Sheaf/Modules'

function readCalls (project, path) {
  const calls = []
  const ast = babel.parseSync(project.readText(path), { configFile: false, parserOpts: { plugins: ['jsx'] } })
  babel.traverse(ast, {
    CallExpression ({ node: { callee, arguments: callArguments } }) {
      const moduleName = callee.object?.name ?? callee.object?.property?.name
      if (/^Sheaf[A-Z]/.test(moduleName)) calls.push({ path, name: `${moduleName}.${callee.property.name}`, argumentCount: callArguments.length })
    }
  })
  return calls
}

// A method is { name: 'Module.method', argumentCount, hasPromise }. argumentCount leaves out the promise.
function readAndroidMethods (project) {
  const registeredNames = findMatches(project.readCode(`${ANDROID_MODULES_DIRECTORY}/SheafPackage.kt`), /"(\w+)" to ::/g)
  return project.listFiles(ANDROID_MODULES_DIRECTORY, /Module\.kt$/).map(project.readCode).flatMap(code => {
    const [moduleName] = findMatches(code, /fun getName\(\): String = "(\w+)"/g)
    if (!registeredNames.includes(moduleName)) return []
    return [...code.matchAll(/@ReactMethod\s+fun (\w+)\(([^)]*)\)/g)].map(([, methodName, parameters]) => {
      const types = findMatches(parameters, /: (\w+)/g)
      const hasPromise = types.at(-1) === 'Promise'
      return { name: `${moduleName}.${methodName}`, argumentCount: types.length - Number(hasPromise), hasPromise }
    })
  })
}

// Swift's `func update(_ state: T, resolve: U)` has the selector `update:resolve:`.
function readSwiftSelectors (project, moduleName) {
  const code = project.listFiles(IOS_MODULES_DIRECTORY, /\.swift$/).map(project.readCode).find(text => text.includes(`@objc(${moduleName})`)) ?? ''
  return [...code.matchAll(/@objc func (\w+)\(([^)]*)\)/g)].map(([, methodName, parameters]) =>
    methodName + findMatches(parameters, /(\w+)(?: \w+)?:/g).map(label => label === '_' ? ':' : `${label}:`).join(''))
}

function readIosMethods (project) {
  const exportsCode = project.readCode(`${IOS_MODULES_DIRECTORY}/NativeModules.m`)
  return [...exportsCode.matchAll(/RCT_EXTERN_MODULE\((\w+),([^]*?)@end/g)].flatMap(([, moduleName, body]) => {
    const swiftSelectors = readSwiftSelectors(project, moduleName)
    return findMatches(body, /RCT_EXTERN_METHOD\((.*)\)$/gm).flatMap(declaration => {
      const labels = findMatches(declaration, /(\w+:)/g)
      if (!swiftSelectors.includes(labels.join('') || declaration)) return []
      const hasPromise = declaration.includes('RCTPromiseResolveBlock')
      return [{ name: `${moduleName}.${declaration.split(':')[0]}`, argumentCount: labels.length - (hasPromise ? 2 : 0), hasPromise }]
    })
  })
}

function findCallProblems ({ path, name, argumentCount }, methodsByOs) {
  const methods = Object.entries(methodsByOs).map(([os, osMethods]) => ({ os, ...osMethods.find(method => method.name === name) }))
  const problems = methods.filter(method => method.argumentCount !== argumentCount)
    .map(({ os }) => `${path}: ${name} with ${argumentCount} arguments has no native method on ${os}`)
  if (problems.length === 0 && methods[0].hasPromise !== methods[1].hasPromise) problems.push(`${name} returns a promise on only one system`)
  return problems
}

function findEventProblems (project, path) {
  return findMatches(project.readCode(path), /addListener\('(Sheaf\w+)'/g).flatMap(eventName =>
    [IOS_MODULES_DIRECTORY, ANDROID_MODULES_DIRECTORY]
      .filter(directory => !project.listFiles(directory, /\.(swift|kt)$/).some(modulePath => project.readCode(modulePath).includes(`"${eventName}"`)))
      .map(directory => `${path}: no module in ${directory} sends ${eventName}`))
}

export function findProblems (project) {
  const adapterPaths = project.listFiles('src/platform', /\.js$/)
  const calls = adapterPaths.flatMap(path => readCalls(project, path))
  if (calls.length === 0) return ['src/platform calls no Sheaf module']
  const methodsByOs = { ios: readIosMethods(project), android: readAndroidMethods(project) }
  return [...calls.flatMap(call => findCallProblems(call, methodsByOs)), ...adapterPaths.flatMap(path => findEventProblems(project, path))]
}

// React Native's CLI finds both projects, and links each library with native code on both systems.

import { execFileSync } from 'node:child_process'

export function findProblems (project) {
  const cliPath = project.resolvePath('node_modules/react-native/cli.js')
  const config = JSON.parse(execFileSync(process.execPath, [cliPath, 'config'], { cwd: project.resolvePath('.') }))
  const nativeNames = project.listDependencies().filter(name => project.hasFile(`node_modules/${name}/android`))

  return ['ios', 'android'].flatMap(os => [
    ...config.project[os] ? [] : [`the CLI finds no ${os} project`],
    ...nativeNames.filter(name => !config.dependencies[name]?.platforms[os]).map(name => `${name} is not linked on ${os}`)
  ])
}

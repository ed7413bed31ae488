import { spawnSync } from 'node:child_process'

import licenseList from '../../../assets/licenses/packages.json'
import { dependencies } from '../../../package.json'

test('the list matches the installed packages', () => {
  const { status, stderr } = spawnSync(process.execPath, ['scripts/generate-licenses.mjs', '--check'], { encoding: 'utf8' })
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' })
})

test('every runtime dependency is listed', () => {
  expect(licenseList.packages.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(dependencies)))
})

test('libVLC has the LGPL text and a source offer', () => {
  const { notice, textIndex } = licenseList.components.find(({ name }) => name === 'libVLC')
  expect(licenseList.texts[textIndex]).toMatch(/^GNU LESSER GENERAL PUBLIC LICENSE/)
  expect(notice).toContain('code.videolan.org')
})

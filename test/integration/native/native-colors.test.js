// The native screens repeat some colours of the palette. They must not drift from it.

import { readdirSync, readFileSync } from 'node:fs'

import { darkColors, lightColors } from '#src/styles/palette.js'

const IOS_CATALOG_PATH = 'ios/Shared/Colors.xcassets'

function readIosColors (appearanceIndex) {
  return readdirSync(IOS_CATALOG_PATH).filter(name => name.endsWith('.colorset')).map(name => {
    const { colors } = JSON.parse(readFileSync(`${IOS_CATALOG_PATH}/${name}/Contents.json`, 'utf8'))
    const { red, green, blue } = colors[appearanceIndex].color.components
    return [name[0].toLowerCase() + name.slice(1).replace('.colorset', ''), `#${red}${green}${blue}`.replaceAll('0x', '')]
  })
}

function readAndroidColors (directoryName) {
  const xml = readFileSync(`android/app/src/main/res/${directoryName}/colors.xml`, 'utf8')
  return [...xml.matchAll(/name="(?!ic_)(\w+)">(#\w+)</g)].map(([, name, value]) => [name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()), value])
}

test.each([
  ['iOS light', readIosColors(0), lightColors],
  ['iOS dark', readIosColors(1), darkColors],
  ['Android light', readAndroidColors('values'), lightColors],
  ['Android dark', readAndroidColors('values-night'), darkColors]
])('the %s colours equal the palette', (_, entries, palette) => {
  expect(entries).not.toHaveLength(0)
  expect(palette).toMatchObject(Object.fromEntries(entries))
})

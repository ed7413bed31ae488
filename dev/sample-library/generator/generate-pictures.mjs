// Pictures, and the archive of brand assets.

import { execFileSync } from 'node:child_process'
import { copyFileSync, rmSync, writeFileSync } from 'node:fs'

import { PALETTES, drawLandscape, drawLogo } from './artwork.mjs'
import { getOutputPath, getTemporaryPath, rasterizeSvg } from './tools.mjs'

const SHOOT_DIRECTORY = 'Clients/Fjord shoot'
const LANDSCAPE_SIZE = { width: 1800, height: 1200 }
const PORTRAIT_SIZE = { width: 1050, height: 1400 }

const PHOTOS = [
  ['Inbox/DSC_4417.jpg', PALETTES.desert, LANDSCAPE_SIZE],
  [`${SHOOT_DIRECTORY}/DSC_2.jpg`, PALETTES.dusk, LANDSCAPE_SIZE],
  [`${SHOOT_DIRECTORY}/DSC_9.jpg`, PALETTES.morning, LANDSCAPE_SIZE],
  [`${SHOOT_DIRECTORY}/DSC_10.jpg`, PALETTES.desert, PORTRAIT_SIZE],
  [`${SHOOT_DIRECTORY}/DSC_11.jpg`, PALETTES.aurora, LANDSCAPE_SIZE],
  [`${SHOOT_DIRECTORY}/IMG_204.jpg`, PALETTES.lilac, PORTRAIT_SIZE],
  [`${SHOOT_DIRECTORY}/old-quarter-dusk.jpg`, PALETTES.lilac, LANDSCAPE_SIZE],
  [`${SHOOT_DIRECTORY}/Wide.jpg`, PALETTES.aurora, { width: 2400, height: 900 }]
]

async function writeBrandArchive (page) {
  writeFileSync(getTemporaryPath('brand/logo/mark.svg'), drawLogo())
  await rasterizeSvg(page, drawLogo(), getTemporaryPath('brand/logo/mark@3x.png'))
  for (const [name, palette] of Object.entries(PALETTES)) {
    const svg = drawLandscape({ width: 720, height: 480, palette, seed: name.length })
    await rasterizeSvg(page, svg, getTemporaryPath(`brand/backgrounds/${name}.jpg`))
  }
  writeFileSync(getTemporaryPath('brand/guide/Colours.md'), '# Colours\n\n- Sea: `#1F4E5F`\n- Sun: `#E0A030`\n- Sail: `#EADCC3`\n')

  const archivePath = getOutputPath('Inbox/brand-assets-2027.zip')
  rmSync(archivePath, { force: true })
  execFileSync('zip', ['-qrX', archivePath, '.'], { cwd: getTemporaryPath('brand') })
}

export async function generatePictures (page) {
  for (const [seed, [path, palette, size]] of PHOTOS.entries()) {
    await rasterizeSvg(page, drawLandscape({ ...size, palette, seed }), getOutputPath(path))
  }
  // These copies give the Storage screen its duplicate groups.
  for (const name of ['DSC_2.jpg', 'DSC_11.jpg']) {
    copyFileSync(getOutputPath(`${SHOOT_DIRECTORY}/${name}`), getOutputPath(`${SHOOT_DIRECTORY}/Selects/${name}`))
  }
  const title = '<text x="480" y="590" text-anchor="middle" font-family="sans-serif" font-size="56" letter-spacing="24" fill="#FFF6E0">FJORD</text>'
  const titleCard = drawLandscape({ width: 960, height: 640, palette: PALETTES.desert, seed: 11 }, title)
  await rasterizeSvg(page, titleCard, getOutputPath(`${SHOOT_DIRECTORY}/Title.png`))
  writeFileSync(getOutputPath('Clients/Harbour ferries/mark.svg'), drawLogo())
  await writeBrandArchive(page)
}

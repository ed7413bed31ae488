// The sample library's pictures as SVG: flat landscapes, an album cover and a logo.

export const PALETTES = {
  dusk: { sky: ['#1F2A56', '#F07E5A'], sun: '#FFD9A0', hills: ['#55386B', '#2C2147', '#171328'] },
  morning: { sky: ['#7FB2D9', '#EDF2F0'], sun: '#FFFFFF', hills: ['#6E93A9', '#3F6675', '#1F3F44'] },
  desert: { sky: ['#F2B880', '#FBE6C4'], sun: '#FFF6E0', hills: ['#DB7F4B', '#B0532F', '#6E2F1C'] },
  aurora: { sky: ['#0F3D48', '#58A898'], sun: '#E8F5D0', hills: ['#2C7A70', '#17544F', '#0B2E30'] },
  lilac: { sky: ['#C9A7C7', '#F7DCD2'], sun: '#FFFFFF', hills: ['#977CAE', '#6C5A8E', '#40386A'] }
}

const RIDGE_POINT_COUNT = 240

export const wrapSvg = ({ width, height }, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`

export function drawSky ({ width, height, palette }) {
  const stops = `<stop stop-color="${palette.sky[0]}"/><stop offset="0.68" stop-color="${palette.sky[1]}"/>`
  return `<linearGradient id="sky" x2="0" y2="1">${stops}</linearGradient><rect width="${width}" height="${height}" fill="url(#sky)"/>`
}

export function drawSun ({ width, height, palette, seed }) {
  const centerX = width * (0.5 + 0.17 * Math.sin(seed * 2.1))
  return `<circle cx="${centerX}" cy="${height * 0.38}" r="${height * 0.1}" fill="${palette.sun}"/>`
}

export function drawHill ({ width, height, palette, seed }, layerIndex) {
  const points = Array.from({ length: RIDGE_POINT_COUNT + 1 }, (_, pointIndex) => {
    const x = width * pointIndex / RIDGE_POINT_COUNT
    const phase = x / height * (5.2 - layerIndex * 0.7) + seed * (1.7 + layerIndex)
    const elevation = 0.05 * Math.sin(phase) + 0.02 * Math.sin(phase * 2.3 + seed)
    return `${x.toFixed(1)},${(height * (0.59 + layerIndex * 0.135 + elevation)).toFixed(1)}`
  })
  return `<polygon points="0,${height} ${points.join(' ')} ${width},${height}" fill="${palette.hills[layerIndex]}"/>`
}

export function drawLandscape (scene, foreground = '') {
  const hills = scene.palette.hills.map((_, layerIndex) => drawHill(scene, layerIndex))
  return wrapSvg(scene, drawSky(scene) + drawSun(scene) + hills.join('') + foreground)
}

export function drawAlbumCover () {
  const rings = [['#1F4E5F', 264], ['#E0A030', 210], ['#C8432B', 156], ['#2A211B', 102]]
    .map(([color, radius]) => `<circle cx="300" cy="348" r="${radius}" fill="${color}"/>`)
  const reflections = [432, 348, 264, 180, 96].map((width, rowIndex) =>
    `<rect x="${300 - width / 2}" y="${372 + rowIndex * 36}" width="${width}" height="12" fill="#E0A030" opacity="${(100 - rowIndex * 17) / 100}"/>`)
  const sea = '<rect y="348" width="600" height="252" fill="#1C2B33"/>'
  return wrapSvg({ width: 600, height: 600 }, `<rect width="600" height="600" fill="#EADCC3"/>${rings.join('')}${sea}${reflections.join('')}`)
}

export const drawLogo = () => wrapSvg({ width: 480, height: 480 }, `
  <rect width="480" height="480" fill="#1F4E5F"/>
  <circle cx="330" cy="140" r="44" fill="#E0A030"/>
  <path d="M232 90v220H110z" fill="#EADCC3"/>
  <path d="M252 170l96 140h-96z" fill="#C8432B"/>
  <path d="M100 330h280l-44 52H144z" fill="#EADCC3"/>
`)

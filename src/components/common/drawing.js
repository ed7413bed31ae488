// The line drawings of the empty and error states, on a 160 x 124 canvas.

import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { useTheme } from '#src/styles/theme.js'

// Each shape is [path data, fill role, stroke role], back to front.
const createRaisedShape = pathData => [pathData, 'surfaceRaised', 'textSecondary']
const createSunkenShape = pathData => [pathData, 'surfaceSunken', 'textSecondary']
const createStroke = pathData => [pathData, null, 'textSecondary']
const createAccentShape = pathData => [pathData, 'accent', null]

const DRAWINGS = {
  tray: [
    createRaisedShape('M22 23 66 15l11 66-44 8z'),
    createRaisedShape('M139 22 95 15 85 81l44 7z'),
    createRaisedShape('M52 6h42l14 14v70H52z'),
    createStroke('M94 6v14h14M62 34h36M62 44h36M62 54h22'),
    createSunkenShape('M17 76h38l7 14h36l7-14h38v42H17z'),
    createAccentShape('M71 100h18v5H71z')
  ],
  directory: [
    createSunkenShape('M22 22h40l10 12h62v84H22z'),
    createRaisedShape('M34 54h116l-16 64H22z'),
    createAccentShape('M108 100h18v5h-18z')
  ],
  collection: [
    createSunkenShape('M80 58l62 30-62 30-62-30z'),
    createRaisedShape('M80 34l62 30-62 30-62-30z'),
    createRaisedShape('M80 10l62 30-62 30-62-30z'),
    createStroke('M56 40l26-12.5M67 45.5l26-12.5'),
    createAccentShape('M78 50l15-7.2 5.5 2.6-15 7.2z')
  ],
  search: [
    createRaisedShape('M32 6h58l18 18v88H32z'),
    createStroke('M90 6v18h18M44 36h46M44 48h50M44 60h24M44 72h20M44 84h22'),
    createSunkenShape('M119 94l25 21-6 7-25-22z'),
    createSunkenShape('M72 78a28 28 0 1 0 56 0 28 28 0 1 0-56 0z'),
    createRaisedShape('M78 78a22 22 0 1 0 44 0 22 22 0 1 0-44 0z'),
    createAccentShape('M91 75.5h18v5H91z')
  ],
  copies: [
    createSunkenShape('M34 6h48l16 16v74H34z'),
    createRaisedShape('M58 24h48l16 16v78H58z'),
    createStroke('M106 24v16h16M70 54h38M70 65h38M70 76h22'),
    createAccentShape('M104 88h32v32h-32z'),
    ['M112 104l6 6 11-12', null, 'onAccent']
  ],
  chart: [
    createSunkenShape('M26 64a54 54 0 1 0 108 0 54 54 0 1 0-108 0z'),
    createRaisedShape('M46 64a34 34 0 1 0 68 0 34 34 0 1 0-68 0z'),
    createStroke('M112 75.5 131 82M62 93l-10.5 17M48 52.5 29 46'),
    createAccentShape('M80 9.4a54.6 54.6 0 0 1 27.3 7.3L96.7 35.1A33.4 33.4 0 0 0 80 30.6z')
  ],
  error: [
    createRaisedShape('M42 6h54l18 18v38l-12 8-12-8-12 8-12-8-12 8-12-8z'),
    createStroke('M96 6v18h18M54 34h40M54 45h46'),
    createSunkenShape('M47 74l11 9 13-7 11 9 13-7 11 9 13-7-3 40-72-6z'),
    createAccentShape('M71 98.5l18 1.5-.4 5-18-1.5z')
  ]
}

export function Drawing ({ name }) {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Svg width={160} height={124} viewBox='0 0 160 124'>
        {DRAWINGS[name].map(([pathData, fillRole, strokeRole]) => (
          <Path key={pathData} d={pathData} fill={colors[fillRole] ?? 'none'} stroke={colors[strokeRole] ?? 'none'} strokeWidth={1.25} />
        ))}
      </Svg>
    </View>
  )
}

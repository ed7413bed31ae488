import { render, screen } from '@testing-library/react-native'
import { Image, NativeModules, Platform } from 'react-native'

import { imageCache } from '#src/platform/image-cache.js'
import { ImageView } from '#src/platform/image-view.js'

// The Jest preset replaces the native view, so fast-image's own prop and event handling runs.
const findFastImage = () => screen.UNSAFE_root.findAll(node => node.type === 'FastImageView')[0]

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os))

  test('passes an escaped file URL to fast-image and requests downsampling', () => {
    render(<ImageView path='/Application Support/a.jpg' isVault={false} fitMode='fill' />)
    expect(findFastImage().props).toMatchObject({ source: { uri: 'file:///Application%20Support/a.jpg' }, resizeMode: 'cover', downsample: true })
  })

  test('reports the size that fast-image loaded', () => {
    const onLoad = jest.fn()
    render(<ImageView path='/files/a.jpg' isVault={false} onLoad={onLoad} />)
    findFastImage().props.onFastImageLoad({ nativeEvent: { width: 1800, height: 1200, target: 7 } })
    expect(onLoad).toHaveBeenCalledWith({ width: 1800, height: 1200 })
  })

  test('reports a decoding failure as an Error', () => {
    const onError = jest.fn()
    render(<ImageView path='/files/a.jpg' isVault={false} onError={onError} />)
    findFastImage().props.onFastImageError({ nativeEvent: { error: 'unsupported format' } })
    expect(onError.mock.lastCall[0].message).toContain('unsupported format')
  })

  test('never passes a vault file to fast-image', () => {
    render(<ImageView path='/vault/a.jpg' isVault />)
    expect(findFastImage()).toBeUndefined()
    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'file:///vault/a.jpg' })
  })

  test('reports the size of a vault image', () => {
    const onLoad = jest.fn()
    render(<ImageView path='/vault/a.jpg' isVault onLoad={onLoad} />)
    screen.UNSAFE_getByType(Image).props.onLoad({ nativeEvent: { source: { uri: 'file:///vault/a.jpg', width: 30, height: 20 } } })
    expect(onLoad).toHaveBeenCalledWith({ width: 30, height: 20 })
  })
})

test('imageCache.clear clears the memory cache and the disk cache', async () => {
  NativeModules.FastImageView = { clearMemoryCache: jest.fn(async () => null), clearDiskCache: jest.fn(async () => null) }
  await imageCache.clear()
  expect(NativeModules.FastImageView.clearMemoryCache).toHaveBeenCalledTimes(1)
  expect(NativeModules.FastImageView.clearDiskCache).toHaveBeenCalledTimes(1)
})

import { act, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { Commands } from 'react-native-pdf/fabric/RNPDFPdfNativeComponent'

import { PdfView } from '#src/platform/pdf-view.js'

// Only the native view and module are replaced, so the library's own path and event handling runs.
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: 'RNPDFPdfView',
  Commands: { setNativePage: jest.fn() }
}))
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} } }))

const handlers = { onLoad: jest.fn(), onPageChange: jest.fn(), onPasswordRequired: jest.fn(), onError: jest.fn() }

const createElement = props => <PdfView path='/files/a.pdf' initialPage={1} backgroundColor='#EFE8DC' {...handlers} {...props} />
const renderPdfView = props => render(createElement(props), { createNodeMock: () => ({}) })
const getNativeProps = () => screen.UNSAFE_getByType('RNPDFPdfView').props
const emitNativeMessage = message => act(() => getNativeProps().onChange({ nativeEvent: { message } }))

beforeEach(() => {
  jest.clearAllMocks()
  global.nativeFabricUIManager = {}
})

afterEach(() => {
  delete global.nativeFabricUIManager
})

describe.each([
  { os: 'ios', decodeNatively: decodeURIComponent },
  { os: 'android', decodeNatively: path => path }
])('on $os', ({ os, decodeNatively }) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os))

  test('the native view opens the exact path', () => {
    renderPdfView({ path: '/Application Support/100% #1 é.pdf' })
    expect(decodeNatively(getNativeProps().path)).toBe('/Application Support/100% #1 é.pdf')
  })

  test('reports the page count', () => {
    renderPdfView()
    emitNativeMessage('loadComplete|117|595.0|842.0|[]')
    expect(handlers.onLoad).toHaveBeenCalledWith({ pageCount: 117 })
  })

  test('reports the 1-based current page', () => {
    renderPdfView()
    emitNativeMessage('pageChanged|4|117')
    expect(handlers.onPageChange).toHaveBeenCalledWith(4)
  })

  test('reports the password error apart from other errors', () => {
    renderPdfView()
    emitNativeMessage('error|Password required or incorrect password.')
    expect(handlers.onPasswordRequired).toHaveBeenCalledTimes(1)
    expect(handlers.onError).not.toHaveBeenCalled()
  })

  test('reports a load failure', () => {
    renderPdfView()
    emitNativeMessage('error|Load pdf failed. path=/files/a.pdf')
    expect(handlers.onError).toHaveBeenCalledWith(expect.any(Error))
  })

  test('keeps the native props constant after mount', () => {
    renderPdfView({ initialPage: 3, password: 'first' })
    screen.rerender(createElement({ initialPage: 9, password: 'second', backgroundColor: '#000000' }))
    expect(getNativeProps()).toMatchObject({ page: 3, password: 'first' })
    expect(screen.UNSAFE_getByType('RNPDFPdfView')).toHaveStyle({ backgroundColor: '#EFE8DC' })
  })

  test('sends a pageRequest as a command', () => {
    renderPdfView()
    screen.rerender(createElement({ pageRequest: { page: 12 } }))
    expect(Commands.setNativePage).toHaveBeenCalledWith(expect.anything(), 12)
  })
})

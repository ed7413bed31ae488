import { render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { Platform } from 'react-native'

import { WebView } from '#src/platform/web-view.js'

const mockPostMessage = jest.fn()

jest.mock('@dr.pogodin/react-native-fs', () => ({ MainBundlePath: '/private/var/containers/My Sheaf.app' }))
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react')
  const { View } = require('react-native')
  return {
    WebView ({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }))
      return <View testID='native' {...props} />
    }
  }
})

afterEach(() => jest.restoreAllMocks())

function renderWebView (os) {
  jest.replaceProperty(Platform, 'OS', os)
  const props = { ref: createRef(), onLoad: jest.fn(), onMessage: jest.fn(), onTerminate: jest.fn() }
  render(<WebView {...props} />)
  return { ...props, native: screen.getByTestId('native').props }
}

describe.each([
  ['ios', 'file:///private/var/containers/My%20Sheaf.app/webview/', 'onContentProcessDidTerminate'],
  ['android', 'file:///android_asset/webview/', 'onRenderProcessGone']
])('on %s', (os, directoryUrl, terminationEventName) => {
  const pageUrl = `${directoryUrl}index.html`

  test('leaves the text size to the page', () => {
    expect(renderWebView(os).native.textZoom).toBe(100)
  })

  test('loads the bundled page with no access to other files', () => {
    expect(renderWebView(os).native).toMatchObject({
      source: { uri: pageUrl },
      allowingReadAccessToURL: directoryUrl,
      allowFileAccess: false,
      allowFileAccessFromFileURLs: false,
      allowUniversalAccessFromFileURLs: false
    })
  })

  test('allows the page itself', () => {
    expect(renderWebView(os).native.onShouldStartLoadWithRequest({ url: pageUrl })).toBe(true)
  })

  test.each(['https://example.com/', 'tel:123', 'about:blank', `${directoryUrl}../other.html`, `${pageUrl}.evil`])('blocks navigation to %s', url => {
    expect(renderWebView(os).native.onShouldStartLoadWithRequest({ url })).toBe(false)
  })

  test('routes every URL and new window through the app, so that the library opens none itself', () => {
    expect(renderWebView(os).native).toMatchObject({ originWhitelist: ['*'], onOpenWindow: expect.any(Function) })
  })

  test('passes messages both ways as strings', () => {
    const { ref, native, onMessage } = renderWebView(os)
    ref.current.postMessage('to page')
    native.onMessage({ nativeEvent: { data: 'to app' } })
    expect([mockPostMessage.mock.lastCall, onMessage.mock.lastCall]).toEqual([['to page'], ['to app']])
  })

  test.each([terminationEventName, 'onError'])('reports %s as a termination', eventName => {
    const { native, onTerminate } = renderWebView(os)
    native[eventName]({ nativeEvent: {} })
    expect(onTerminate).toHaveBeenCalledTimes(1)
  })
})

test('allows the page when iOS reports its URL without /private', () => {
  const url = 'file:///var/containers/My%20Sheaf.app/webview/index.html'
  expect(renderWebView('ios').native.onShouldStartLoadWithRequest({ url })).toBe(true)
})

test('ignores the termination that iOS reports on teardown', () => {
  const { native, onTerminate } = renderWebView('ios')
  screen.unmount()
  native.onContentProcessDidTerminate({ nativeEvent: {} })
  expect(onTerminate).not.toHaveBeenCalled()
})

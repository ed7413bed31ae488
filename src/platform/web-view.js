// react-native-webview, locked to the bundled offline page.

import { MainBundlePath } from '@dr.pogodin/react-native-fs'
import { useEffect, useImperativeHandle, useRef } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { WebView as NativeWebView } from 'react-native-webview'

// A URL outside this list would go to the system browser without a call to onShouldStartLoadWithRequest.
const ORIGIN_WHITELIST = ['*']

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } })

function getPageDirectoryUrl () {
  return Platform.OS === 'ios' ? `file://${encodeURI(MainBundlePath)}/webview/` : 'file:///android_asset/webview/'
}

// iOS reports a path under /var with or without the /private prefix of its symbolic link.
const normalizeUrl = url => url.replace('file:///private/var/', 'file:///var/')

// Without a handler, both systems load a new window's URL in this view.
function ignoreOpenWindow () {}

export function WebView ({ ref, onLoad, onMessage, onTerminate }) {
  const nativeRef = useRef(null)
  const isMountedRef = useRef(false)
  const directoryUrl = getPageDirectoryUrl()
  const pageUrl = `${directoryUrl}index.html`

  useImperativeHandle(ref, () => ({ postMessage: message => nativeRef.current?.postMessage(message) }), [])

  useEffect(() => {
    isMountedRef.current = true
    return () => { isMountedRef.current = false }
  }, [])

  // iOS also reports a terminated content process when the view is torn down.
  function reportTermination (reason) {
    if (isMountedRef.current) onTerminate(reason)
  }

  return (
    <NativeWebView
      ref={nativeRef}
      source={{ uri: pageUrl }}
      style={styles.webView}
      originWhitelist={ORIGIN_WHITELIST}
      allowingReadAccessToURL={directoryUrl}
      allowFileAccess={false}
      allowFileAccessFromFileURLs={false}
      allowUniversalAccessFromFileURLs={false}
      allowsLinkPreview={false}
      fraudulentWebsiteWarningEnabled={false}
      incognito
      bounces={false}
      automaticallyAdjustContentInsets={false}
      contentMode='mobile'
      // The page applies the system text size itself, so that both systems agree.
      textZoom={100}
      onShouldStartLoadWithRequest={({ url }) => normalizeUrl(url) === normalizeUrl(pageUrl)}
      onOpenWindow={ignoreOpenWindow}
      onLoad={() => onLoad()}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={({ nativeEvent }) => reportTermination(`the page failed to load: ${nativeEvent.description}`)}
      onContentProcessDidTerminate={() => reportTermination('the content process terminated')}
      onRenderProcessGone={({ nativeEvent }) => reportTermination(`the render process is gone, didCrash ${nativeEvent.didCrash}`)}
    />
  )
}

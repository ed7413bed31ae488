// Hands a link from a document to another app, after showing the user where it leads.

import { Linking } from 'react-native'
import { useDispatch } from 'react-redux'

import { useOverlays } from '#src/components/overlay/use-overlays.js'
import { showToast } from '#src/store/toasts.js'

const OPENABLE_URL_PATTERN = /^(https?:\/\/|mailto:)/i
const MAX_SHOWN_URL_LENGTH = 200

export function useOpenLink () {
  const dispatch = useDispatch()
  const { confirm } = useOverlays()

  return async function openLink (url) {
    if (!OPENABLE_URL_PATTERN.test(url)) return dispatch(showToast({ message: 'Only web and email links can be opened.' }))
    const message = url.length > MAX_SHOWN_URL_LENGTH ? `${url.slice(0, MAX_SHOWN_URL_LENGTH)}…` : url
    if (!await confirm({ title: 'Open in another app?', message, confirmLabel: 'Open' })) return
    await Linking.openURL(url).catch(() => dispatch(showToast({ message: 'No app can open this link.', tone: 'error' })))
  }
}

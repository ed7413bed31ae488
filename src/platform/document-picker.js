// The system document picker. It has no type filter, because Android reports some subtitle files as audio.
// keepLocalCopy is not used: it fails on empty files, and would put a copy of a vault import in the cache.

import { errorCodes, pick } from '@react-native-documents/picker'
import { Platform } from 'react-native'

import { createPickedSource } from './picked-source.js'

// On Android, "import" also offers other apps' pickers. Those may return the file:// URI of the original,
// or of a file in Sheaf's own store, which would be taken for a temporary copy and moved.
const getMode = () => Platform.OS === 'ios' ? 'import' : 'open'

export const documentPicker = {
  async pickFiles ({ allowsMultiple }) {
    try {
      const documents = await pick({ mode: getMode(), allowMultiSelection: allowsMultiple })
      return documents.map(({ uri, name, size }) => createPickedSource({ uri, name, sizeBytes: size }))
    } catch (error) {
      // IN_PROGRESS is a second tap before the picker has appeared.
      if ([errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS].includes(error.code)) return []
      throw error
    }
  }
}

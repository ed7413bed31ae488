// The system document picker. It has no type filter, because Android reports some subtitle files as audio.
// keepLocalCopy is not used: it fails on empty files, and would put a copy of a vault import in the cache.

import { errorCodes, pick } from '@react-native-documents/picker'

import { createPickedSource } from './picked-source.js'

export const documentPicker = {
  async pickFiles ({ allowsMultiple }) {
    try {
      const documents = await pick({ mode: 'import', allowMultiSelection: allowsMultiple })
      return documents.map(({ uri, name, size }) => createPickedSource({ uri, name, sizeBytes: size }))
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) return []
      throw error
    }
  }
}

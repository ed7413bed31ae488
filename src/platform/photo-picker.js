// The system photo picker. These options keep the original bytes.

import { launchImageLibrary } from 'react-native-image-picker'

import { AppError } from '#src/core/errors.js'

import { createPickedSource } from './picked-source.js'

const OPTIONS = { mediaType: 'mixed', selectionLimit: 0, quality: 1, assetRepresentationMode: 'current' }

function toError ({ errorCode, errorMessage = errorCode }) {
  if (errorCode === 'permission') return new AppError('PERMISSION_DENIED', 'pickPhotos: photo library access was denied')
  if (errorMessage.includes('ENOSPC')) return new AppError('DISK_FULL', errorMessage, { userMessage: 'Not enough storage to import.' })
  return new AppError('PICKER_FAILED', errorMessage, { userMessage: 'These photos could not be read.' })
}

export const photoPicker = {
  async pickPhotos () {
    const response = await launchImageLibrary(OPTIONS)
    if (response.errorCode) throw toError(response)
    return (response.assets ?? []).map(({ uri, fileName, fileSize }) => createPickedSource({ uri, name: fileName, sizeBytes: fileSize }))
  }
}

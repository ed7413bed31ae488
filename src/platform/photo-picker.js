// The system photo picker. These options keep the original bytes.

import { launchImageLibrary } from 'react-native-image-picker'

import { AppError } from '#src/core/errors.js'

import { createPickedSource } from './picked-source.js'

const OPTIONS = { mediaType: 'mixed', selectionLimit: 0, quality: 1, assetRepresentationMode: 'current' }
// Android names the errno. iOS gives an NSError's description, with NSFileWriteOutOfSpaceError or ENOSPC.
const DISK_FULL_PATTERN = /ENOSPC|NSCocoaErrorDomain Code=640\b|NSPOSIXErrorDomain Code=28\b/

function toError ({ errorCode, errorMessage = errorCode }, userMessage) {
  if (errorCode === 'permission') return new AppError('PERMISSION_DENIED', 'pickPhotos: photo library access was denied')
  if (DISK_FULL_PATTERN.test(errorMessage)) return new AppError('DISK_FULL', errorMessage, { userMessage: 'Not enough storage to import.' })
  return new AppError('PICKER_FAILED', errorMessage, { userMessage })
}

// With the patch in patches/, iOS reports a failure for each asset, so that the others are still imported.
function toSource ({ uri, fileName, fileSize, errorMessage }) {
  if (uri) return createPickedSource({ uri, name: fileName, sizeBytes: fileSize })
  return { name: fileName, writeTo: () => Promise.reject(toError({ errorMessage }, 'This item could not be loaded from your photo library.')) }
}

export const photoPicker = {
  async pickPhotos () {
    const response = await launchImageLibrary(OPTIONS)
    if (response.errorCode) throw toError(response, 'These photos could not be read.')
    return (response.assets ?? []).map(toSource)
  }
}

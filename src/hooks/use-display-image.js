// The displayable path of an image file, converted first where its format needs it. Returns { path, error }.
// The caller remounts for another file or pageIndex.

import { useEffect, useEffectEvent, useState } from 'react'

import { isConvertedFormat } from '#src/core/images/convert-image.js'
import { requestDisplayImage } from '#src/core/images/display-image.js'

import { useLibrary } from './use-library.js'

export function useDisplayImage (file, pageIndex) {
  const library = useLibrary()
  const isConverted = isConvertedFormat(file.format)
  const [outcome, setOutcome] = useState({})

  const requestImage = useEffectEvent(() => requestDisplayImage(library, { file, pageIndex, listener: setOutcome }))
  useEffect(() => isConverted ? requestImage() : undefined, [isConverted])

  return isConverted ? { path: outcome.value, error: outcome.error } : { path: library.paths.getFilePath(file) }
}

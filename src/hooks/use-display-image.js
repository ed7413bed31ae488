// The displayable path of an image file, converted first where its format needs it. Returns { path, error }.

import { useEffect, useEffectEvent, useState } from 'react'

import { isConvertedFormat } from '#src/core/images/convert-image.js'
import { requestDisplayImage } from '#src/core/images/display-image.js'

import { useLibrary } from './use-library.js'

export function useDisplayImage (file) {
  const library = useLibrary()
  const filePath = library.paths.getFilePath(file)
  const isConverted = isConvertedFormat(file.format)
  const [outcome, setOutcome] = useState(null)

  const requestImage = useEffectEvent(() => requestDisplayImage(library, { file, listener: result => setOutcome({ ...result, filePath }) }))
  useEffect(() => isConverted ? requestImage() : undefined, [isConverted, filePath])

  if (!isConverted) return { path: filePath }
  return outcome?.filePath === filePath ? { path: outcome.value, error: outcome.error } : {}
}

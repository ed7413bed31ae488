// ImageView on an <img>. Like the phone's decoders it identifies the format by content, so SVG never loads.

import { useEffect, useRef } from 'react'
import { View } from 'react-native'

const OBJECT_FITS = { fit: 'contain', fill: 'cover' }
// A missing file fails through the element's error event, as it does on the phone.
const UNDECODABLE_BYTES = new Uint8Array(1)

export function createImageView ({ fileSystem }) {
  async function readImageBlob (path) {
    return new Blob([await fileSystem.exists(path) ? fileSystem.getBytes(path) : UNDECODABLE_BYTES])
  }

  return function ImageView ({ path, fitMode = 'fit', style, onLoad, onError }) {
    const imageRef = useRef(null)

    useEffect(() => {
      const image = imageRef.current
      let isCurrent = true
      readImageBlob(path).then(blob => {
        if (isCurrent) image.src = URL.createObjectURL(blob)
      })
      return () => {
        isCurrent = false
      }
    }, [path])

    function handleLoad ({ target }) {
      URL.revokeObjectURL(target.src)
      onLoad?.({ width: target.naturalWidth, height: target.naturalHeight })
    }

    function handleError ({ target }) {
      URL.revokeObjectURL(target.src)
      onError?.(new Error(`ImageView: path ${path} failed to load`))
    }

    return (
      <View style={style}>
        <img
          ref={imageRef}
          alt=''
          draggable={false}
          style={{ position: 'absolute', width: '100%', height: '100%', objectFit: OBJECT_FITS[fitMode], pointerEvents: 'none' }}
          onLoad={handleLoad}
          onError={handleError}
        />
      </View>
    )
  }
}

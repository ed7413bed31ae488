// Draws the engine's selected subtitle track as plain text. ASS styling and bitmap tracks are not shown.

import { useEffect, useState } from 'react'

const STYLE = {
  position: 'absolute',
  inset: 'auto 5% 6%',
  color: 'white',
  font: '17px/1.3 system-ui, sans-serif',
  textAlign: 'center',
  textShadow: '0 0 3px black, 0 0 3px black',
  whiteSpace: 'pre-line'
}

export function EngineSubtitle ({ elementRef, track }) {
  const [text, setText] = useState('')

  useEffect(() => {
    const trackElement = document.createElement('track')
    trackElement.oncuechange = () => setText([...trackElement.track.activeCues].map(cue => cue.getCueAsHTML().textContent).join('\n'))
    elementRef.current.append(trackElement)
    track.loadBlob().then(blob => {
      if (!blob || !trackElement.isConnected) return
      trackElement.src = URL.createObjectURL(blob)
      trackElement.track.mode = 'hidden'
    })
    return () => {
      trackElement.oncuechange = null
      trackElement.remove()
      URL.revokeObjectURL(trackElement.src)
    }
  }, [elementRef, track])

  return <div data-testid='engine-subtitle' style={STYLE}>{text}</div>
}

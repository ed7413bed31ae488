// The devices and system settings on which each scene can be captured.

// The browser has no system font size, so this doubles each text element's own size as it appears.
function doubleTextSize () {
  const scaledElements = new WeakSet()
  function scaleText () {
    const elements = [...document.querySelectorAll('[dir="auto"], input')].filter(element => !scaledElements.has(element))
    const styles = elements.map(element => getComputedStyle(element)).map(({ fontSize, lineHeight }) => ({ fontSize, lineHeight }))
    elements.forEach((element, index) => {
      scaledElements.add(element)
      for (const [property, value] of Object.entries(styles[index])) {
        if (value.endsWith('px')) element.style[property] = `${parseFloat(value) * 2}px`
      }
    })
  }
  new MutationObserver(scaleText).observe(document.body, { childList: true, subtree: true })
  scaleText()
}

export const VARIANTS = {
  light: { options: { colorScheme: 'light' } },
  dark: { options: { colorScheme: 'dark' } },
  narrow: { options: { viewport: { width: 320, height: 568 } } },
  landscape: { options: { viewport: { width: 844, height: 390 } } },
  tablet: { options: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 } },
  'large-text': { options: {}, prepare: page => page.evaluate(doubleTextSize) }
}

import { getViewBoxSize } from '#src/webview/images/svg-view-box.js'
import { encodeAscii } from '#test/support/image-fixtures.js'

test.each([
  ['<svg viewBox="0 0 450 500">', { width: 450, height: 500 }],
  ['<?xml version="1.0"?>\n<svg\n stroke-width="2" width="100%" viewBox=\'-5,-5, 24.5,12\'>', { width: 24.5, height: 12 }],
  ['<svg width="10cm" viewBox="0 0 450 500">', null],
  ['<svg viewBox="0 0 0 wide">', null],
  ['<svg id="root"><symbol viewBox="0 0 8 8">', null]
])('getViewBoxSize of %j is %j', (markup, expectedSize) => {
  expect(getViewBoxSize(encodeAscii(markup))).toEqual(expectedSize)
})

// A script for a page: removes the built-ins that Safari 16.0 lacks, there and in each Worker that the page starts.

function removeNewerBuiltIns () {
  const namesByOwner = new Map([
    [self, ['Iterator', 'OffscreenCanvas', 'CompressionStream', 'DecompressionStream', 'Float16Array', 'requestIdleCallback']],
    [Promise, ['withResolvers', 'try']],
    [Object, ['groupBy']],
    [Map, ['groupBy']],
    [Array, ['fromAsync']],
    [URL, ['parse', 'canParse']],
    [Uint8Array, ['fromBase64', 'fromHex']],
    [Uint8Array.prototype, ['toBase64', 'toHex']],
    [String.prototype, ['isWellFormed', 'toWellFormed']],
    [Set.prototype, ['union', 'intersection', 'difference']],
    [Object.getPrototypeOf(Object.getPrototypeOf([].values())), ['map', 'filter', 'some', 'every', 'find', 'forEach', 'toArray']],
    [ReadableStream.prototype, [Symbol.asyncIterator]]
  ])
  namesByOwner.forEach((names, owner) => names.forEach(name => Reflect.deleteProperty(owner, name)))

  // The page's build turns each regular expression literal with a lookbehind into a constructor call.
  function compilePattern (NativeRegExp, parameters) {
    if (/\(\?<[=!]/.test(parameters[0])) throw new SyntaxError(`lookbehind in ${parameters[0]}`)
    return Reflect.construct(NativeRegExp, parameters)
  }
  self.RegExp = new Proxy(RegExp, { construct: compilePattern, apply: (target, receiver, parameters) => compilePattern(target, parameters) })
}

removeNewerBuiltIns()

// The page starts its Worker from a script blob.
const { createObjectURL } = URL
URL.createObjectURL = blob => createObjectURL(blob.type === 'text/javascript' ? new Blob([`(${removeNewerBuiltIns})();`, blob], blob) : blob)

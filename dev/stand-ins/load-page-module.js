// Loads a module of the offline page with Node's own loader, since Jest can run neither import() nor pdf.js.

const requireFromProject = process.getBuiltinModule('node:module').createRequire(`${process.cwd()}/`)

export const loadPageModule = path => requireFromProject(`#src/webview/${path}`)

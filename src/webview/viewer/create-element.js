// Creates an element with properties and children. Strings become text nodes, never markup.

export function createElement (tagName, properties = {}, children = []) {
  const element = Object.assign(document.createElement(tagName), properties)
  for (const child of children) element.append(child)
  return element
}

/* Sheets. Cells are positioned in character units, and empty cells have no element. */

.sheet { --row-height: 2.25rem; --header-width: calc(max(var(--digits), 2) * 1ch + 16px); width: calc(var(--header-width) + var(--cells-width)); min-width: 100%; font: 0.8125rem/var(--row-height) var(--mono); font-variant-ligatures: none; }
.row { display: flex; height: var(--row-height); box-sizing: border-box; border-bottom: 1px solid var(--divider); }
.cells { position: relative; flex: 1; }
.cell { position: absolute; inset-block: 0; width: var(--width); box-sizing: border-box; overflow: hidden; padding: 0 1ch; white-space: nowrap; text-overflow: ellipsis; unicode-bidi: plaintext; cursor: pointer; }
.cell.numeric { text-align: right; }
.cell.spanning { width: calc(var(--width) - 1px); background: var(--surface); }
.cell.selected { box-shadow: inset 0 0 0 2px var(--accent); }
.cell.has-current-match { z-index: 1; width: max-content; min-width: var(--width); background: linear-gradient(var(--accentWash), var(--accentWash)) var(--surface); }
.header-row .cell { font-weight: 600; }

.row-header { position: sticky; left: 0; z-index: 2; flex: none; width: var(--header-width); box-sizing: border-box; padding-right: 8px; border-right: 1px solid var(--border); background: var(--surfaceSunken); color: var(--textTertiary); text-align: right; }
.column-headers { position: sticky; top: 0; z-index: 3; border-color: var(--border); background: var(--surfaceSunken); color: var(--textTertiary); }
.column-headers .cell { border-right: 1px solid var(--border); text-align: center; cursor: auto; }
.column-headers.labelled .cell { color: var(--text); font-weight: 600; text-align: start; }
.column-headers.labelled .column-name, .column-headers:not(.labelled) .column-label { display: none; }

/* One set of lines stays over the viewport, in place of a border on every cell. */
.column-lines { position: sticky; top: 0; margin-left: calc(var(--header-width) - 1px); }
.column-line { position: absolute; height: 100vh; border-left: 1px solid var(--divider); }

/* Long reading in the system face: Markdown, RTF and reflowed Word documents. */

.reading { max-width: 42rem; margin: 0 auto; padding: 4px 16px 48px; font: 1rem/1.55 -apple-system, system-ui, Roboto, sans-serif; overflow-wrap: break-word; }
.reading [data-line] { display: block; }
.reading :where(p, ul, ol, dl, pre, blockquote, details, .table-frame) { margin: 0.85em 0; }
.reading :is(h1, h2, h3, h4, h5, h6) { margin: 1.4em 0 0.5em; font-size: 1em; font-weight: 650; line-height: 1.25; }
.reading h1 { margin-top: 0.8em; font-size: 1.7em; letter-spacing: -0.015em; }
.reading h2 { padding-bottom: 0.3em; border-bottom: 1px solid var(--divider); font-size: 1.3em; }
.reading h3 { font-size: 1.12em; }
.reading a[data-url] { color: var(--accent); text-decoration: underline; text-underline-offset: 0.15em; }
.reading hr { margin: 1.6em 0; border: 0; border-top: 1px solid var(--border); }
.reading img { max-width: 100%; height: auto; }
.reading :is(sub, sup) { line-height: 0; }
.reading blockquote { padding-inline-start: 14px; border-inline-start: 2px solid var(--accent); color: var(--textSecondary); }
.reading .plain { margin: 0.6em 0; white-space: pre-wrap; }

.reading :is(ul, ol) { padding-inline-start: 1.6em; }
.reading li, .reading li > :is(p, ul, ol) { margin: 0.3em 0; }
.reading li::marker { color: var(--textTertiary); }
.reading ul { list-style: square; }

/* A task's box covers its list marker. */
.reading input { appearance: none; position: relative; width: 1.05em; height: 1.05em; margin: 0; margin-inline: -1.5em 0.2em; border: 1px solid var(--textTertiary); border-radius: 0; background: var(--surface); font: inherit; vertical-align: -0.15em; opacity: 1; }
.reading input:checked { border-color: var(--accent); background: var(--accent); }
.reading input:checked::after { content: ''; position: absolute; inset: 10% 32% 24%; border: solid var(--onAccent); border-width: 0 2px 2px 0; transform: rotate(45deg); }
.reading li:has(> input, > p > input) { list-style: none; }

.reading :is(code, kbd, pre) { font-family: var(--mono); font-variant-ligatures: none; }
.reading :is(code, kbd) { padding: 0.1em 0.3em; background: var(--surfaceSunken); font-size: 0.875em; }
.reading pre { overflow-x: auto; padding: 12px; border: 1px solid var(--divider); background: var(--surfaceSunken); font-size: 0.8125rem; line-height: 1.6; }
.reading pre code { padding: 0; font-size: inherit; }

.table-frame { overflow-x: auto; }
.reading table { min-width: 100%; border-collapse: collapse; font-size: 0.9375em; }
.reading :is(th, td) { padding: 7px 10px; border: 1px solid var(--border); vertical-align: top; }
.reading th { background: var(--surfaceSunken); font-weight: 600; }
.reading th:not([align]) { text-align: start; }
.reading :is(th, td) > p { margin: 0; }

.missing-image { display: inline-block; padding: 2px 8px; border: 1px dashed var(--border); font: 0.75rem/1.6 var(--mono); color: var(--textTertiary); }
.section-label { display: flex; align-items: center; gap: 10px; margin-top: 20px; font: 0.6875rem var(--mono); letter-spacing: 0.05em; text-transform: uppercase; color: var(--textSecondary); }
.section-label::after { content: ''; flex: 1; border-top: 1px solid var(--border); }

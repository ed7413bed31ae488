/* Lines of text or code, and syntax colours. */

.lines { width: max-content; min-width: 100%; margin: 12px 0; font: 0.875rem/1.6 var(--mono); font-variant-ligatures: none; tab-size: 4; }
.lines.wrapped { width: auto; }
.line { position: relative; min-height: 1.6em; padding: 0 16px; white-space: pre; }
.wrapped .line { white-space: pre-wrap; overflow-wrap: anywhere; }
.line.has-current-match { background: var(--accentWash); }

.lines.numbered { --gutter: calc(max(var(--digits), 2) * 0.45rem + 12px); font-size: 0.8125rem; }
.numbered .line { padding-left: calc(var(--gutter) + 12px); }
.numbered .line::before { content: attr(data-line); position: absolute; left: 0; width: var(--gutter); font-size: 0.75rem; line-height: 1.3rem; text-align: right; white-space: nowrap; color: var(--textTertiary); }
.numbered .line.has-current-match::before { color: var(--text); }

.hljs-keyword, .hljs-selector-tag, .hljs-name, .hljs-doctag, .hljs-deletion, .hljs-bullet { color: var(--accent); }
.hljs-title, .hljs-built_in, .hljs-type, .hljs-attr, .hljs-attribute, .hljs-section, .hljs-selector-class, .hljs-selector-id, .hljs-link { color: var(--type-document); }
.hljs-string, .hljs-regexp, .hljs-addition, .hljs-code { color: var(--type-code); }
.hljs-number, .hljs-literal, .hljs-symbol { color: var(--warning); }
.hljs-meta, .hljs-variable, .hljs-template-variable, .hljs-selector-pseudo { color: var(--type-video); }
.hljs-comment, .hljs-quote { color: var(--textTertiary); }
.hljs-subst { color: var(--text); }
.hljs-strong, .hljs-section { font-weight: 600; }

/* Syntax colours are below 4.5:1 on the background of a match. */
[class^='hljs-'] mark.match { color: var(--text); }

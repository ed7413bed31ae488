/* The page, its scroller and find marks. Colours are variables that appearance.js sets from the app's theme. */

html {
  --mono: 'Commit Mono', ui-monospace, Menlo, monospace;
  --tint-lightness: 34%;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  background: var(--surface);
  color: var(--text);
}

html.dark { --tint-lightness: 72%; color-scheme: dark; }
html, body { height: 100%; margin: 0; overflow: hidden; }
::selection { background: var(--match); }

/* The virtual list keeps its own scroll position. */
.scroller { position: relative; height: 100%; overflow: auto; overflow-anchor: none; overscroll-behavior: contain; }

/* A tap acts at once, without the wait for a double tap. */
a, .cell { touch-action: manipulation; }

.scroll-handle { position: fixed; right: 0; z-index: 9; width: 44px; height: 56px; opacity: 0; pointer-events: none; touch-action: none; transition: opacity 150ms; }
.scroll-handle.visible { opacity: 1; pointer-events: auto; }
.scroll-handle::after { content: ''; position: absolute; inset: 6px 0 6px auto; width: 8px; background: var(--textTertiary); }
.scroll-handle:active::after { width: 12px; background: var(--accent); }

mark.match { background: var(--match); color: inherit; }
mark.match.current { box-shadow: 0 0 0 1px var(--accent); }

a[data-url] { cursor: pointer; }
a[data-url]:active { opacity: 0.6; }

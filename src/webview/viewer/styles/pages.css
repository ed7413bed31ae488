/* Word pages and slides keep the document's own colours, on paper, in both themes. */

.pages, .slides { min-height: 100%; box-sizing: border-box; background: var(--surfaceSunken); box-shadow: 0 0 0 100vmax var(--surfaceSunken); }
.page-frame, .slide-frame { overflow: hidden; margin: 0 auto; color-scheme: light; background: Canvas; color: CanvasText; outline: 1px solid var(--border); font: 16px sans-serif; }

.pages { margin: 0 12px; padding: 1px 0; }
.page-frame { margin-block: 12px; }
.page-frame > section { transform-origin: 0 0; }

.slide { padding-top: 12px; }
.slide-frame { width: var(--slide-width); height: var(--slide-height); }
.slide-frame > * { transform: scale(var(--scale)); transform-origin: 0 0; }
.slide-number { width: var(--slide-width); margin: 0 auto; padding: 6px 0 4px; font: 0.75rem/1.4 var(--mono); color: var(--textTertiary); }

/* The outline must survive the scaling. */
:is(.page-frame, .slide-frame) mark.match.current { box-shadow: 0 0 0 3px var(--accent); }

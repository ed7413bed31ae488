/* The preview page: the bundled fonts, and a root that fills the window. */

@font-face { font-family: CommitMono-400Regular; src: url(../assets/fonts/CommitMono-400Regular.otf); }
@font-face { font-family: CommitMono-600Regular; src: url(../assets/fonts/CommitMono-600Regular.otf); }
@font-face { font-family: DepartureMono-Regular; src: url(../assets/fonts/DepartureMono-Regular.otf); }

/* A phone falls back to its system face for Cyrillic, Hebrew and Arabic; a browser would choose a serif. */
@font-face {
  font-family: CommitMono-400Regular;
  src: local(Arial), local('Liberation Sans'), local('DejaVu Sans');
  unicode-range: U+0400-06FF;
}

@font-face {
  font-family: CommitMono-600Regular;
  src: local('Arial Bold'), local('Liberation Sans Bold'), local('DejaVu Sans Bold');
  unicode-range: U+0400-06FF;
}

html, body, #root { height: 100%; margin: 0; overflow: hidden; }
body { background: #F8F6F1; -webkit-font-smoothing: antialiased; }
#root { display: flex; }

/* Phones draw scroll indicators over the content. */
* { scrollbar-width: none; }

/* See stand-ins/browser/text/ellipsis.js. */
[data-truncated-text] { -webkit-text-fill-color: transparent; }
[data-truncated-text]::after { content: attr(data-truncated-text) / ''; position: absolute; inset: 0; -webkit-text-fill-color: currentcolor; }

/* Gesture Handler disables touch scrolling on a reorderable list; only its drag handles need that. */
[data-testid='queue-list'], [data-testid='item-list'] { touch-action: pan-y !important; }
[aria-label^='Reorder '] { touch-action: none !important; }

@media (prefers-color-scheme: dark) {
  body { background: #15120F; }
}

/* The desktop stage: the phone frame and the controls panel. */

.stage {
  --stage: #D8D3C8; --surface: #F8F6F1; --text: #211E1A; --muted: #57514A; --border: #ABA394; --accent: #C23114;
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: var(--stage);
  color: var(--text);
  font: 13px/19px CommitMono-400Regular, monospace;
}

@media (prefers-color-scheme: dark) {
  .stage { --stage: #2B2722; --surface: #15120F; --text: #F2ECE3; --muted: #B5AC9F; --border: #574F45; --accent: #FF6A4A; }
}

.phone { flex: none; padding: 10px; background: #0E0907; box-shadow: 0 0 0 1.5px #5E5850, 0 24px 60px #15120F40; }
.screen { position: relative; overflow: hidden; border-radius: 44px; background: var(--surface); transform-origin: 0 0; }
.screen iframe { display: block; width: 100%; height: 100%; border: 0; }
.phone.in-background iframe { filter: blur(18px); pointer-events: none; }

/* The difference blend keeps the system bars legible on light and dark screens. */
.status-bar, .home-indicator { position: absolute; color: #FFFFFF; mix-blend-mode: difference; pointer-events: none; }
.status-bar { inset: 17px 30px auto 40px; display: flex; align-items: center; justify-content: space-between; font: 600 15px/20px system-ui, sans-serif; }
.home-indicator { bottom: 8px; left: calc(50% - 67px); width: 134px; height: 5px; border-radius: 3px; background: currentColor; }
.phone[data-orientation='landscape'] .status-bar { display: none; }

.controls-panel { flex: none; width: 280px; max-height: 100%; overflow-y: auto; color-scheme: light dark; }
.controls-panel h1 { margin: 0; font: 33px/40px DepartureMono-Regular, monospace; text-transform: uppercase; }
.controls-panel p { margin: 4px 0 20px; color: var(--muted); }
.controls-panel fieldset { display: grid; gap: 8px; min-width: 0; margin: 0 0 16px; padding: 8px 12px 12px; border: 1px solid var(--border); }
.controls-panel legend { padding: 0 6px; color: var(--muted); font-size: 11px; letter-spacing: 0.6px; text-transform: uppercase; }
.controls-panel label { display: flex; min-height: 28px; align-items: center; justify-content: space-between; cursor: pointer; }
.controls-panel button, .controls-panel select { min-height: 34px; padding: 0 8px; border: 1px solid var(--border); border-radius: 0; background: var(--surface); color: inherit; font: inherit; cursor: pointer; }
.controls-panel button:hover, .controls-panel select:hover { border-color: var(--accent); }
.controls-panel button:active { opacity: 0.6; }
.controls-panel input { width: 18px; height: 18px; margin: 0; accent-color: var(--accent); cursor: pointer; }

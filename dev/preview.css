@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../src/assets/fonts/Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #2b2b2b;
  color: #fff;
  color-scheme: dark;
  font: 14px/20px Inter-Regular, sans-serif;
}
a {
  display: block;
  padding: 4px 0;
  color: #d4a843;
}
h1 {
  font: 22px/28px Fraunces-SemiBold, serif;
}
h2 {
  margin: 16px 0 4px;
  font: 14px/20px Inter-Bold, sans-serif;
}

/* The transform makes the frame contain fixed-position children. */
#phone {
  width: 390px;
  height: min(844px, 100dvh - 56px);
  overflow: clip;
  border: solid #000;
  border-width: 18px 8px;
  border-radius: 36px;
  background: #000;
  transform: translateZ(0);
}
#phone * {
  scrollbar-width: none;
}
#root {
  display: flex;
  height: 100%;
}

.system-panel {
  position: fixed;
  z-index: 10;
  inset: auto 8px 8px;
  max-height: 60%;
  padding: 0 16px 16px;
  overflow: auto;
  border-radius: 16px;
  background: #38383a;
  box-shadow: 0 0 32px #000;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.system-panel.top {
  inset: 8px 8px auto;
}
.system-panel button {
  min-height: 44px;
  margin: 8px 8px 0 0;
  padding: 0 16px;
  border: 0;
  border-radius: 10px;
  background: #1c1c1e;
  font: inherit;
}
.time-input {
  align-self: center;
  margin: 16px 0;
  padding: 12px 20px;
  border: 1px solid #333;
  border-radius: 12px;
  background: #1a1a1a;
  font: 28px Inter-SemiBold, sans-serif;
}

@media (max-width: 700px) {
  nav {
    display: none;
  }
  #phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
}

/* A touch browser would otherwise scroll instead of dragging by the handle. */
[aria-label^='Reorder '] {
  touch-action: none;
}

/* A browser would scroll these to reveal a control in a sheet that is still opening. */
#root div:has([role='dialog']) {
  overflow: clip !important;
}

/* The app draws its own focus border. */
#root :is(input, textarea) {
  outline: none;
}

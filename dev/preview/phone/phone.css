@import '../fonts.css';
@import 'maplibre-gl/dist/maplibre-gl.css';

/* A short phone has a plain status bar; a tall one has a notch and a home indicator. */
:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
  color-scheme: light dark;
}

@media (min-height: 700px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* react-native-web's own stack falls back to Arial, which neither phone uses. */
body :not([style*='font-family: Ionicons']) {
  font-family: var(--system-font) !important;
}

/* Set by fontScale.ts. */
[data-scaled-text] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

/* A page cannot set env(safe-area-inset-*), so pad the element that SafeAreaProvider measures. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  align-items: center;
  gap: 5px;
  height: var(--inset-top);
  padding: 0 8px;
  font-size: 12px;
  font-weight: 600;
  pointer-events: none;
}

.status-bar time {
  flex: 1;
}

@media (min-height: 700px) {
  .status-bar {
    padding: 0 28px 0 40px;
    font-size: 16px;
  }

  #system-bars::after {
    content: '';
    position: fixed;
    bottom: 8px;
    left: calc(50% - 67px);
    z-index: 10000;
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
    pointer-events: none;
  }
}

.map-marker {
  display: flex;
  pointer-events: none;
}

.map-marker[role='button'] {
  cursor: pointer;
  pointer-events: auto;
}

.map-marker * {
  pointer-events: none !important;
}

.maplibregl-canvas {
  outline: none;
}

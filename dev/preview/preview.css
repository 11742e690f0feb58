@import 'leaflet/dist/leaflet.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #2a2f45;
  color-scheme: dark;
}

/* The transform keeps modals, which are position: fixed, inside the phone-sized body. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: clip;
  background: #070d1c;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

input {
  outline: none;
}

.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: #0b152c;
}

.map-marker {
  width: max-content;
  transform: translate(-50%, -50%);
}

.date-time-input {
  padding: 10px 12px;
  border: 0;
  border-radius: 12px;
  background: #182545;
  color: white;
  font:
    700 16px Roboto,
    system-ui,
    Roboto,
    sans-serif;
}

.system-notification {
  position: fixed;
  top: 8px;
  right: 68px;
  left: 68px;
  z-index: 10000;
  padding: 10px 14px;
  border: 0;
  border-radius: 16px;
  background: #e9edf7;
  color: #04121f;
  font:
    13px Roboto,
    system-ui,
    Roboto,
    sans-serif;
  text-align: left;
  white-space: pre-line;
  cursor: pointer;
}

.system-notification::first-line {
  font-weight: 700;
}

.street-canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

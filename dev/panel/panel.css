body {
  margin: 0;
}

.preview-page {
  position: fixed;
  inset: 0;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: clamp(16px, 2.5vw, 48px);
  padding-left: clamp(16px, 2.5vw, 48px);
  background: var(--gridBackground);
  color: var(--text);
  color-scheme: light dark;
  font:
    13px/18px NunitoSans-SemiBold,
    sans-serif;
}

.phone-frame {
  flex: none;
  overflow: clip;
  border: solid #11151b;
  background: #11151b;
  box-shadow:
    0 0 0 1.5px #59626e,
    0 16px 40px rgb(4 24 56 / 30%);
}

.phone-frame iframe {
  display: block;
  border: 0;
  transform-origin: top left;
}

.panel {
  flex: 1;
  box-sizing: border-box;
  max-width: 1040px;
  height: 100%;
  padding: 14px 20px 4px 0;
  overflow-y: auto;
}

.panel > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 20px;
  margin-bottom: 10px;
}

.panel-title {
  flex: auto;
}

.panel h1 {
  margin: 0;
  font: 21px/26px NunitoSans-ExtraBold;
}

.panel p {
  margin: 0;
  color: var(--textMuted);
}

.panel p[role='alert'] {
  color: var(--error);
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(270px, 100%), 1fr));
  column-gap: 10px;
}

.playback {
  display: flex;
  align-items: start;
  gap: 14px;
}

.playback-controls {
  flex: 1;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 9px;
}

.playback-controls input[type='range'] {
  flex: 1 1 80px;
}

.playback-controls .play-button {
  width: 100px;
  background: var(--button);
  color: var(--onDark);
}

.track-map {
  width: 96px;
  border-radius: 10px;
  background: var(--gridBackground);
}

.track-map polyline {
  fill: none;
  stroke: var(--accent);
  stroke-width: 2.5;
  stroke-linejoin: round;
}

.track-map circle {
  fill: var(--marker);
  stroke: var(--text);
  stroke-width: 2;
}

@media (max-width: 960px) {
  .track-map {
    display: none;
  }
}

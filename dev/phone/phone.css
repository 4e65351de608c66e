body {
  margin: 0;
  background: #141925;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
  user-select: none;
}

#app[inert] {
  opacity: 0;
}

#app * {
  scrollbar-width: none;
}

/* iOS keeps the layout of a covered screen, and with it the scroll position of its lists. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#app input {
  outline: none;
}

.system-bars {
  pointer-events: none;
}

.status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr 125px 1fr;
  place-items: center;
  color: white;
  font-family: NunitoSans-Bold, sans-serif;
}

.status-bar > span {
  display: flex;
  align-items: center;
  gap: 7px;
}

/* Generated content keeps the time out of the tests' text queries. */
[data-text]::before {
  content: attr(data-text);
}

.dynamic-island {
  width: 125px;
  height: 37px;
  border-radius: 19px;
  background: black;
}

.home-indicator {
  position: fixed;
  bottom: 8px;
  left: calc(50% - 70px);
  width: 140px;
  height: 5px;
  border-radius: 3px;
  background: #8a929b;
}

.system-screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 28px;
  padding: 11vh 14px 7vh;
  background: linear-gradient(#3a465c, #141925);
  color: white;
  font:
    16px NunitoSans-Bold,
    sans-serif;
}

.system-screen > header {
  flex: 1;
  font-size: 20px;
  text-align: center;
}

.lock-screen-time {
  font: 92px/1.1 NunitoSans-ExtraBold;
}

.system-screen .activity > :not(.activity-lock-screen) {
  display: none;
}

.system-screen > footer {
  text-align: center;
}

.system-screen > footer button {
  padding: 13px 36px;
  border: 0;
  border-radius: 26px;
  background: rgb(255 255 255 / 18%);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

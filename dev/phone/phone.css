body {
  margin: 0;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
  user-select: none;
}

#app * {
  scrollbar-width: none;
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

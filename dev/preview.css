body {
  margin: 0;
}
#root {
  display: flex;
  height: 100vh;
  overflow: hidden;
}

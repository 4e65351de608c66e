@font-face {
  font-family: NunitoSans-SemiBold;
  src: url('../assets/fonts/NunitoSans-SemiBold.ttf');
}
@font-face {
  font-family: NunitoSans-Bold;
  src: url('../assets/fonts/NunitoSans-Bold.ttf');
}
@font-face {
  font-family: NunitoSans-ExtraBold;
  src: url('../assets/fonts/NunitoSans-ExtraBold.ttf');
}

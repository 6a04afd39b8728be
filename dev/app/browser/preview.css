/* Text inputs draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}

/* react-native-web ignores thumbColor for a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

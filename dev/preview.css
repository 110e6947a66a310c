/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* A text shrinks below the width of its longest word, as it does in React Native's layout. */
:where([dir='auto']) {
  min-width: 0;
}

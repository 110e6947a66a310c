/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* As in React Native's layout, a text shrinks only with flexShrink, and then below its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/*
 * On a phone, a covered screen keeps its layout. With display: none its rows measure 0 points, and
 * FlashList then renders every one of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Reanimated hides an entering view while it mounts, so a dialog's input could not take the focus. */
[role='dialog'][style*='visibility: hidden'] {
  visibility: visible !important;
}

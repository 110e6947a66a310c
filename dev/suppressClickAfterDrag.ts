/** The distance, in points, at which react-native-gesture-handler starts a swipe. */
const MIN_DRAG_DISTANCE = 10;

/**
 * On a phone, a swipe cancels the press of the row. A browser ends a mouse drag with a click,
 * which would open the row that was swiped.
 */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener(
    'pointerdown',
    ({ clientX, clientY }) => {
      start = { x: clientX, y: clientY };
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    (event) => {
      // A click from the keyboard or from code has a `detail` of 0 and no position.
      const distance = Math.hypot(event.clientX - start.x, event.clientY - start.y);
      if (event.detail > 0 && distance >= MIN_DRAG_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}

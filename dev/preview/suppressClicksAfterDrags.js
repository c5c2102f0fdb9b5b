const DRAG_DISTANCE = 10;

/** A browser fires a click at the end of a mouse drag; on the phone a swipe cancels the press. */
export function suppressClicksAfterDrags() {
  let pointerDownX = 0;

  function recordPointerPosition({screenX}) {
    pointerDownX = screenX;
  }

  function filterClick(event) {
    // `detail` is 0 for a click from the keyboard.
    if (event.detail > 0 && Math.abs(event.screenX - pointerDownX) > DRAG_DISTANCE) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordPointerPosition, {capture: true});
  window.addEventListener('click', filterClick, {capture: true});
}

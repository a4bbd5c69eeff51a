const MAX_CLICK_DISTANCE = 10;

/** On a phone a gesture cancels the press under it; a browser still sends a click after the drag. */
export function suppressDragClicks(): void {
  let start = {clientX: 0, clientY: 0};
  window.addEventListener('pointerdown', event => (start = event), {capture: true});
  window.addEventListener(
    'click',
    event => {
      const distance = Math.hypot(event.clientX - start.clientX, event.clientY - start.clientY);
      // `detail` is 0 for a click that the keyboard caused.
      if (event.detail > 0 && distance > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    {capture: true},
  );
}

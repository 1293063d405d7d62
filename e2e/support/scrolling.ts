/** Scrolls a list and rests there. FlashList notes her place 100 ms after she stops, by the page's own timer. */
export const restAt = (list, top) =>
  list.evaluate(async (scroller, to) => {
    await new Promise((rested) => setTimeout(rested, 500));
    scroller.scrollTop = to;
    await new Promise(requestAnimationFrame);
    await new Promise((rested) => setTimeout(rested, 500));
  }, top);

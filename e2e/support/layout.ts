/** Doubles each text's size and leaves the layout's other sizes, as a phone's text setting does. */
export async function doubleTextSize(page) {
  const undo = await page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll('[dir=auto], span, input, textarea')].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    const doubled = (size) => (size === 'normal' ? size : `${parseFloat(size) * 2}px`);
    for (const { element, fontSize, lineHeight } of texts)
      Object.assign(element.style, { fontSize: doubled(fontSize), lineHeight: doubled(lineHeight) });
    return () =>
      texts.forEach(({ element }) => Object.assign(element.style, { fontSize: '', lineHeight: '' }));
  });
  return () => undo.evaluate((restore) => restore());
}

/** Visible texts that run past the screen's side, or past a box that hides them. */
export function cutOffTexts(page) {
  return page.evaluate(() => {
    const isCutOff = (element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const text = range.getBoundingClientRect();
      let scrolls = false;
      for (let box = element; box; box = box.parentElement) {
        const { overflowX, overflowY, textOverflow } = getComputedStyle(box);
        // A name shortened on purpose says so, and a line of controls can be scrolled to.
        if (textOverflow === 'ellipsis' || overflowX === 'auto') return false;
        const { left, right, bottom } = box.getBoundingClientRect();
        scrolls ||= overflowY === 'auto' || overflowY === 'scroll';
        if (overflowX !== 'visible' && (text.left < left - 1 || text.right > right + 1)) return true;
        if (!scrolls && overflowY === 'hidden' && text.bottom > bottom + 1) return true;
      }
      return false;
    };
    return [...document.querySelectorAll('[dir=auto]:not(textarea)')]
      .filter((element) => element.textContent && element.checkVisibility() && isCutOff(element))
      .map((element) => element.textContent);
  });
}

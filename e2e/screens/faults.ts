// What axe does not look for. These functions run inside the page, so each stands alone.

export const CONTROLS =
  'button, a, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';

/** Text and controls that leave the window, are cut off by a box, or spill out of their own. */
export function layoutFaults(controls: string): string[] {
  const SLACK_PX = 1;
  const LONGEST_WHOLE_WORD = 14;
  const faults = new Set<string>();

  function checkPlace(rect: DOMRect, start: Element | null, what: string) {
    for (let box = start; box; box = box.parentElement) {
      const { overflowX, overflowY, textOverflow, borderLeftWidth } = getComputedStyle(box);
      const isStrip = overflowX === 'auto' && overflowY === 'hidden';
      if (isStrip || textOverflow === 'ellipsis') return;
      const hasEdge = overflowX !== 'visible' || borderLeftWidth !== '0px' || box.matches(controls);
      const { left, right } = box.getBoundingClientRect();
      if (hasEdge && (rect.left < left - SLACK_PX || rect.right > right + SLACK_PX))
        return void faults.add(`Outside its box: ${what}`);
    }
  }

  const isShown = (element: Element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('noscript, svg');

  for (const control of [...document.querySelectorAll(controls)].filter(isShown))
    checkPlace(control.getBoundingClientRect(), control.parentElement, `${control.ariaLabel}`);

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = texts.nextNode(); node; node = texts.nextNode()) {
    const [text, parent] = [node.textContent!, node.parentElement!];
    if (!text.trim() || !isShown(parent)) continue;
    if (parent.clientWidth === 0 && getComputedStyle(parent).display !== 'inline')
      faults.add(`Squeezed out: ${text}`);
    for (const { 0: word, index } of text.matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lines.size > 1 && word.length <= LONGEST_WHOLE_WORD && !text.startsWith('http'))
        faults.add(`Broken word: ${word} in ${text}`);
      checkPlace(range.getBoundingClientRect(), parent, text);
    }
  }
  return [...faults];
}

/** Controls too small for a thumb, or stuck under the status bar or the home bar. */
export function thumbFaults({
  controls,
  bars,
}: {
  controls: string;
  bars: { top: number; bottom: number };
}): string[] {
  const THUMB_PX = 44;
  const scrolls = (box: Element | null): boolean =>
    box !== null &&
    ((/auto|scroll/.test(getComputedStyle(box).overflowY) && box.scrollHeight > box.clientHeight) ||
      scrolls(box.parentElement));

  return [...document.querySelectorAll(controls)]
    .filter((control) => control.checkVisibility())
    .flatMap((control) => {
      const { width, height, top, bottom } = control.getBoundingClientRect();
      const isUnderHomeBar = top < innerHeight && bottom > innerHeight - bars.bottom;
      const faults = {
        'Too small': Math.round(Math.min(width, height)) < THUMB_PX,
        'Under a bar': (top < bars.top || isUnderHomeBar) && !scrolls(control),
      };
      return Object.entries(faults)
        .filter(([, isSo]) => isSo)
        .map(([fault]) => `${fault}: ${control.ariaLabel ?? control.textContent}`);
    });
}

/** Keys shown in place of their text, blanks left unfilled, and values that were never there. */
export function textFaults(namespaces: string[]): string[] {
  const labels = [...document.querySelectorAll('[aria-label], [placeholder]')].flatMap((element) =>
    ['aria-label', 'placeholder'].map((name) => element.getAttribute(name) ?? 'none'),
  );
  const missing = new RegExp(
    String.raw`^\s*$|\b(${namespaces.join('|')})\.\w|{{|\b(undefined|null|NaN|Invalid Date)\b|\[object`,
  );
  const lines = document.body.innerText.split('\n').filter((line) => line.trim());
  return [document.title, ...labels, ...lines].filter((text) => missing.test(text));
}

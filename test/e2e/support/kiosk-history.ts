declare global {
  interface Window {
    kioskHistory: { source: string; text: string; epochMs: number }[];
  }
}

/** Runs in the page. Records what was shown and played, since a test could miss a brief state. */
export function recordKioskHistory() {
  window.kioskHistory = [];
  const lastTexts = new WeakMap<Element, string>();
  new MutationObserver(() => {
    for (const source of ['face-frame', 'prompt', 'result', 'notice']) {
      const element = document.querySelector(`[data-testid="${source}"]`);
      const text = element?.textContent ?? '';
      if (!element || text === lastTexts.get(element)) continue;
      lastTexts.set(element, text);
      if (text) window.kioskHistory.push({ source, text, epochMs: Date.now() });
    }
  }).observe(document, { subtree: true, childList: true, characterData: true });
  const { play } = HTMLAudioElement.prototype;
  HTMLAudioElement.prototype.play = function () {
    window.kioskHistory.push({
      source: 'sound',
      text: this.src.slice(100, 400),
      epochMs: Date.now(),
    });
    return play.call(this);
  };
}

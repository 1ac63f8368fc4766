// The browser's font size setting as the page loads. It leaves sizes in pixels alone, so the app applies it.
const USUAL_FONT_SIZE = 16;

export const UNAPPLIED_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export function useChosenTextScale(): number {
  return UNAPPLIED_TEXT_SCALE;
}

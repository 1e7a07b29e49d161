/** Sizes in pixels ignore the browser's text size setting, so the theme applies it. */
export const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

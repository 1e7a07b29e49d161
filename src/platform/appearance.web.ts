import type { ApplyTheme } from './appearance';

/** Has the browser draw its own parts (scroll bars, title bar) in the chosen theme. */
export const applyTheme: ApplyTheme = (choice, ground) => {
  document.documentElement.style.colorScheme = choice === 'system' ? 'dark light' : choice;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', ground);
};

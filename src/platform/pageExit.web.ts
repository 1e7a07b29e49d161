/**
 * Holds back the exits that bypass the navigator, until the returned function is called.
 * The browser asks about a reload itself, and its Back button calls `onBack` instead of leaving.
 */
export function holdPageExit(onBack: () => void): (() => void) | undefined {
  const holding = new AbortController();
  const { signal } = holding;

  function holdBack(event: NavigateEvent): void {
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  }

  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  window.navigation?.addEventListener('navigate', holdBack, { signal });
  return () => holding.abort();
}

/** On a phone every way out of a screen passes through the navigator, which can hold it back. */
export function holdPageExit(_onBack: () => void): (() => void) | undefined {
  return undefined;
}

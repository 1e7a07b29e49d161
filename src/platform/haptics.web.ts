/** Browsers can only buzz, which is no tick. */
export function hapticTick(): void {}

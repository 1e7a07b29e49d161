import { cutText } from '@/domain/text';

// At four bytes each, this many characters and an extension fit every file system's 255 bytes.
const MAX_STEM = 60;
const UNSAFE = /[^\p{L}\p{M}\p{N}&'()+,._-]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d) *(\.|$)/i;

/** A name that is safe on every system, in a file address and on a USB stick. */
export function safeFileName(name: string, extension: string): string {
  const stem = cutText(name.replace(UNSAFE, ' '), MAX_STEM).replace(/^[ .-]+|[ .]+$/g, '');
  const usable = stem !== '' && !WINDOWS_DEVICE.test(stem);
  return `${usable ? stem : `Blendline ${stem}`.trim()}.${extension}`;
}

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// A phone's own decoder knows only UTF-8; tags and exports also come in UTF-16 and Windows-1252.
Object.assign(globalThis, { TextDecoder });

export { generatedLibrary } from './generatedLibrary';
export { createRandom, type Random } from './random';
export { changesOf, type Sample } from './sample';
export { sampleLibrary } from './sampleLibrary';

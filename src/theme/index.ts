export * from './colors';
export * from './font';
export * from './layout';
export * from './useColors';
export * from './stylesFor';

export * from './advertisement';
export { sameBytes, toSeconds, type RandomBytes } from './bytes';
export * from './command';
export * from './grant';
export * from './pairing';
export * from './result';
export * from './sealing';
export * from './status';
export * from './transport';

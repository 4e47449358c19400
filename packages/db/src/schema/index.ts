export * from './accounts';
export * from './events';
export * from './gates';
export * from './sites';

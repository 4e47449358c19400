export * from './changes';
export * from './credential-window';
export * from './guests';
export * from './losses';
export * from './rights';
export * from './standing';
export * from './terms';

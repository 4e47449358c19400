export * from './account';
export * from './activity';
export * from './common';
export * from './gates';
export * from './members';
export * from './open';
export * from './problems';
export * from './sites';

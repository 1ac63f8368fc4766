// The design tokens.
export * from './metrics';
export * from './palette';
export * from './type-scale';

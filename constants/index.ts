// The design tokens.
export * from './brands';
export * from './metrics';
export * from './palette';
export * from './type-scale';

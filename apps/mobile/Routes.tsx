// The router over app/, which lies outside this package, where expo-router's own entry would not look.
/// <reference types="expo/types/metro-require.d.ts" />
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

const files = require.context('../../app');

export function Routes(): ReactNode {
  return <ExpoRoot context={files} />;
}

// A stack whose screens replace each other at once. It has no cards to draw again at each step of the navigators inside it.
import { withLayoutContext } from 'expo-router';
import { StackRouter, useNavigationBuilder } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/contexts/ThemeContext';
import { withScreenBoundary } from './ScreenBoundary';

interface PlainStackProps {
  children: ReactNode;
  screenOptions: { title: string };
}

function Screens(props: PlainStackProps): ReactNode {
  const { ground } = usePalette();
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, {
    id: undefined,
    ...props,
    screenLayout: withScreenBoundary,
  });
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} style={index === state.index ? [styles.shown, { backgroundColor: ground }] : styles.covered}>
          {descriptors[key]!.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

export const PlainStack = withLayoutContext(Screens);

const styles = StyleSheet.create({ shown: { flex: 1 }, covered: { display: 'none' } });

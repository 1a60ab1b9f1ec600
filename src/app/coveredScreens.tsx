import { useNavigationState, useRoute } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { stackRoutes } from '../screens/routes';
import type { RouteDefinition } from '../screens/routeTypes';

// A covered screen must keep its layout. Under `display: none` a FlashList measures every row as 0,
// renders all of them, and loses its scroll position.

export function getCoveringOptions(isMotionReduced: boolean): StackNavigationOptions {
  // In the browser, the stack applies `display: none` to a detached screen.
  if (Platform.OS === 'web') return { detachPreviousScreen: false };
  // On phones, it does so to a screen that is covered without an animation.
  return { animation: isMotionReduced ? 'fade' : 'default' };
}

/** Phones detach a covered screen. In the browser, `visibility` takes it out of the focus order. */
const COVERED_STYLE = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

function isOpaqueRoute({ name }: { name: string }): boolean {
  const definitions: Partial<Record<string, RouteDefinition>> = stackRoutes;
  return definitions[name]?.options?.presentation !== 'transparentModal';
}

export function ScreenVisibility({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const isCovered = useNavigationState(({ routes, index }) => {
    const ownIndex = routes.findIndex((route) => route.key === key);
    return ownIndex > index || routes.slice(ownIndex + 1, index + 1).some(isOpaqueRoute);
  });
  return <View style={[styles.screen, isCovered && COVERED_STYLE]}>{children}</View>;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

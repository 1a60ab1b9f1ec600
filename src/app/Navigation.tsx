import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { type ComponentType, useEffect, useState } from 'react';
import { type StackParams, stackRoutes } from '../screens/routes';
import { NotFoundScreen } from '../screens/shared/NotFoundScreen';
import { useServices } from '../services/context';
import { useAppStore } from '../state/hooks';
import { useTheme } from '../ui/theme/context';
import { getCoveringOptions } from './coveredScreens';
import { renderFocusGate } from './FocusGate';
import { getInitialState, linking, openPath } from './links';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackParams>();

export function Navigation({ launchPath }: { launchPath: string | null }) {
  const { notificationLinks } = useServices();
  const store = useAppStore();
  const { palette, direction, isMotionReduced } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [initialState] = useState(() => getInitialState(launchPath, store.getState()));
  useEffect(
    () => notificationLinks.subscribe((path) => openPath(navigationRef, path)),
    [notificationLinks, navigationRef],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={initialState}
      direction={direction}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.header } }}
    >
      <Stack.Navigator
        screenLayout={renderFocusGate}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          ...getCoveringOptions(isMotionReduced),
        }}
      >
        <Stack.Screen name="Tabs" component={LazyTabs} />
        {Object.entries(stackRoutes).map(([name, route]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParams}
            getComponent={route.getComponent as () => ComponentType}
            options={route.options}
          />
        ))}
        <Stack.Screen name="NotFound" getComponent={() => NotFoundScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** The tabs lie below every linked screen. This defers evaluating their modules until they are rendered. */
function LazyTabs() {
  return <Tabs />;
}

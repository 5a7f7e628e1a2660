import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type TabRouterOptions,
} from '@react-navigation/native';
import { startTransition, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Column } from '@/components/Layout';
import { useIsMirrorComplete } from '@/hooks/queries/mirrorQueries';
import { MoreScreen } from '../Account/MoreScreen';
import { FinanceScreen } from '../Finance/FinanceScreen';
import { HomeScreen } from '../Home/HomeScreen';
import { OrdersScreen } from '../Orders/OrdersScreen';
import { ProductsScreen } from '../Products/ProductsScreen';
import { BottomBar } from './BottomBar';
import type { TabParams } from './routes';

/** The time between the background mounts of two tabs. */
const PRELOAD_INTERVAL_MS = 400;

interface TabSceneProps {
  isFocused: boolean;
  preloadDelayMs: number;
}

/** Mounts a tab before it is first opened, and then keeps it, with its filters and scroll position. */
function TabScene({ isFocused, preloadDelayMs, children }: PropsWithChildren<TabSceneProps>): ReactNode {
  const [isMounted, setIsMounted] = useState(isFocused);
  const isMirrorComplete = useIsMirrorComplete();

  useEffect(() => {
    // Mounted lists would slow the first sync, after each page of which they render again.
    if (!isMirrorComplete) return;
    const timer = setTimeout(() => startTransition(() => setIsMounted(true)), preloadDelayMs);
    return () => clearTimeout(timer);
  }, [isMirrorComplete, preloadDelayMs]);

  if (isFocused && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <View aria-hidden={!isFocused} style={[StyleSheet.absoluteFill, !isFocused && styles.hidden]}>
      {children}
    </View>
  );
}

function BottomTabs(props: PropsWithChildren<TabRouterOptions>): ReactNode {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    ...props,
    children: props.children,
    id: undefined,
  });
  return (
    <NavigationContent>
      <Column grow>
        {state.routes.map((route, index) => (
          <TabScene
            key={route.key}
            isFocused={index === state.index}
            preloadDelayMs={Math.max(index, 1) * PRELOAD_INTERVAL_MS}
          >
            {descriptors[route.key]?.render()}
          </TabScene>
        ))}
      </Column>
      <BottomBar
        activeTab={state.routeNames[state.index] as keyof TabParams}
        onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
      />
    </NavigationContent>
  );
}

const Tabs = createNavigatorFactory(BottomTabs)();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator backBehavior="firstRoute">
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Products" component={ProductsScreen} />
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Finance" component={FinanceScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // Unlike `display` and `visibility`, these keep the layout and computed styles for the tab's return.
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select({ web: { contentVisibility: 'hidden' } as object }),
  },
});

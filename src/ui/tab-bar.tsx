import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useBottomInset } from './screen-insets';
import { Text } from './text';
import { useTheme } from './theme';
import { motion, shadows } from './tokens';

function TabIndicator({ index, tabCount }: { index: number; tabCount: number }): ReactElement {
  const widthPercent = 100 / tabCount;
  const slideStyle = useAnimatedStyle(() => ({
    left: withTiming(`${index * widthPercent}%` as const, { duration: motion.indicatorMs }),
  }));
  return (
    <Animated.View style={[{ position: 'absolute', width: `${widthPercent}%` }, slideStyle]}>
      <View className="mt-2 h-10 w-10 self-center rounded-full bg-accent" />
    </Animated.View>
  );
}

interface TabButtonProps {
  options: BottomTabNavigationOptions | undefined;
  isFocused: boolean;
  onPress: () => void;
}

function TabButton({ options, isFocused, onPress }: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = isFocused ? colors.inverse : colors.secondary;
  return (
    <Pressable
      role="tab"
      aria-label={options?.title}
      aria-selected={isFocused}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pt-2 active:opacity-60"
    >
      <View aria-hidden className="h-10 w-10 items-center justify-center">
        {options?.tabBarIcon?.({ focused: isFocused, color, size: 20 })}
      </View>
      <Text variant="micro" color={isFocused ? 'accent' : 'tertiary'} numberOfLines={1}>
        {options?.title}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();

  function selectTab(route: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View className="absolute inset-x-0 bottom-0 px-4" style={{ paddingBottom }}>
      <View className="pointer-events-none absolute inset-x-0 -top-7 bottom-0">
        <LinearGradient
          colors={[`${colors.background}00`, colors.background]}
          locations={[0, 0.45]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View
        className="h-tab-bar rounded-full border border-border bg-sheet px-3"
        style={{ boxShadow: shadows.floating }}
      >
        <View role="tablist" className="flex-1 flex-row">
          <TabIndicator index={state.index} tabCount={state.routes.length} />
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              options={descriptors[route.key]?.options}
              isFocused={index === state.index}
              onPress={() => selectTab(route)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

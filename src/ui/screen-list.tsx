import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type RefObject } from 'react';
import { View } from 'react-native';

import { useBottomClearance } from './screen-insets';
import { spacing } from './tokens';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
  ref?: RefObject<FlashListRef<Item> | null>;
}

function ItemSeparator(): ReactElement {
  return <View className="h-card-gap" />;
}

/** A virtualised list for FixedScreen, with the gutter, card spacing and bottom clearance. */
export function ScreenList<Item>({
  onRefresh,
  ref,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useBottomClearance() + spacing.gutter;
  const refreshControl = useRefreshControl(onRefresh);
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      ItemSeparatorComponent={ItemSeparator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { useBottomClearance } from './screen-insets';
import { spacing } from './tokens';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh?: RefreshHandler;
  ref?: Ref<FlashListRef<Item>>;
}

function ItemSeparator(): ReactElement {
  return <View className="h-card-gap" />;
}

/** A virtualised list for FixedScreen, with the gutter, card spacing and bottom clearance. */
export function ScreenList<Item>({ onRefresh, ...listProps }: ScreenListProps<Item>): ReactElement {
  const paddingBottom = useBottomClearance() + spacing.gutter;
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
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

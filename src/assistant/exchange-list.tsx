import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';

import { strings } from '@/i18n';
import { Notice } from '@/ui/notice';
import { useTheme } from '@/ui/theme';

import { ExchangeView } from './exchange-view';
import type { Exchange } from './exchanges';
import type { Conversation } from './use-conversation';

const text = strings.assistant;

/** An answer fills about one screen, so a few are enough for the first frame. */
const INITIAL_EXCHANGE_COUNT = 3;

function EarlierMessagesStatus({
  historyQuery,
}: Pick<Conversation, 'historyQuery'>): ReactElement | null {
  const { colors } = useTheme();
  const { isLoading, isLoadingError, isFetchingNextPage, isFetchNextPageError } = historyQuery;
  if (isLoading || isFetchingNextPage) {
    return (
      <ActivityIndicator aria-label={text.loadingEarlier} color={colors.accent} className="py-4" />
    );
  }
  if (!isLoadingError && !isFetchNextPageError) return null;
  const loadAgain = isLoadingError ? historyQuery.refetch : historyQuery.fetchNextPage;
  return (
    <View className="px-gutter py-2.5">
      <Notice
        tone="neutral"
        message={text.earlierFailed}
        action={{ label: text.loadEarlier, onPress: () => void loadAgain() }}
      />
    </View>
  );
}

/** The list is inverted, so that loading earlier pages does not move what is on screen. */
export function ExchangeList({ conversation }: { conversation: Conversation }): ReactElement {
  const { exchanges, historyQuery } = conversation;
  const listRef = useRef<FlatList<Exchange>>(null);
  const scrolledExchangeIdRef = useRef<string>(undefined);
  // The largest height so far, because an answer can arrive while the keyboard is still closing.
  const [listHeight, setListHeight] = useState(0);
  const [latestLayout, setLatestLayout] = useState<{ id: string; height: number }>();

  const isUrgent = exchanges[0]?.answer?.kind === 'urgent_care';

  // A new exchange is shown from its start, where an answer has its main point. An urgent one is
  // shown from its end, where the call buttons are.
  useEffect(() => {
    if (!latestLayout || listHeight === 0 || scrolledExchangeIdRef.current === latestLayout.id)
      return;
    scrolledExchangeIdRef.current = latestLayout.id;
    const offset = isUrgent ? 0 : Math.max(0, latestLayout.height - listHeight);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [isUrgent, latestLayout, listHeight]);

  function loadEarlierPage(): void {
    const { hasNextPage, isFetchingNextPage, isFetchNextPageError } = historyQuery;
    if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError)
      void historyQuery.fetchNextPage();
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      // Android's default of true disables `selectable` text in the rows.
      removeClippedSubviews={false}
      data={exchanges}
      initialNumToRender={INITIAL_EXCHANGE_COUNT}
      renderItem={({ item, index }) => (
        <View
          onLayout={({ nativeEvent: { layout } }) => {
            if (index === 0) setLatestLayout({ id: item.id, height: layout.height });
          }}
        >
          <ExchangeView exchange={item} isLatest={index === 0} conversation={conversation} />
        </View>
      )}
      ListFooterComponent={<EarlierMessagesStatus historyQuery={historyQuery} />}
      contentContainerClassName="grow justify-end"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={loadEarlierPage}
      onLayout={({ nativeEvent: { layout } }) => setListHeight(Math.max(listHeight, layout.height))}
    />
  );
}

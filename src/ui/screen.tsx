import { useScrollToTop } from 'expo-router';
import { use, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { ScreenBannerContext } from './screen-banner';
import { NavigationBar, ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useBottomClearance, useTopInset } from './screen-insets';
import { spacing } from './tokens';
import { useRefreshControl, type RefreshHandler } from './use-refresh-control';
import { useTitleCollapse } from './use-title-collapse';

function ScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const paddingTop = useTopInset();
  const banner = use(ScreenBannerContext);
  return (
    <View className="flex-1 bg-background" style={{ paddingTop }}>
      {banner}
      {children}
    </View>
  );
}

function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomClearance() + spacing.cardGap;
  return (
    <View className="gap-2 bg-background px-gutter pt-3" style={{ paddingBottom }}>
      {children}
    </View>
  );
}

interface FixedScreenProps {
  children: ReactNode;
  /** Pinned above the tab bar, home indicator or keyboard. */
  footer?: ReactNode;
}

/** A screen without gutter or scrolling, for a virtualised list, a chat or a viewer. */
export function FixedScreen({ children, footer }: FixedScreenProps): ReactElement {
  const bottomClearance = useBottomClearance();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomClearance}
      style={{ flex: 1 }}
    >
      <ScreenFrame>
        <View className="flex-1">{children}</View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

interface ScrollContentProps extends FixedScreenProps {
  onRefresh?: RefreshHandler;
}

function ScrollContent({
  children,
  footer,
  onRefresh,
  onScroll,
}: ScrollContentProps & Pick<ScrollViewProps, 'onScroll'>): ReactElement {
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(bottomClearance);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useScrollToTop(scrollViewRef);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - bottomClearance + spacing.touch}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
      >
        <View
          className="gap-card-gap px-gutter"
          style={{ paddingBottom: spacing.gutter + (footer ? 0 : bottomClearance) }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomClearance }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

type TabScreenProps = ScreenHeaderProps & ScrollContentProps;

export function TabScreen({
  title,
  overline,
  subtitle,
  actions,
  children,
  ...content
}: TabScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <ScrollContent {...content}>
        <ScreenHeader title={title} overline={overline} subtitle={subtitle} actions={actions} />
        {children}
      </ScrollContent>
    </ScreenFrame>
  );
}

export function StackScreen({
  title,
  overline,
  subtitle,
  actions,
  onBack,
  children,
  ...content
}: TabScreenProps & { onBack?: () => void }): ReactElement {
  const { isTitleCollapsed, onScroll } = useTitleCollapse();
  return (
    <ScreenFrame>
      <NavigationBar
        title={isTitleCollapsed ? title : undefined}
        actions={actions}
        onBack={onBack}
      />
      <ScrollContent {...content} onScroll={onScroll}>
        <ScreenHeader title={title} overline={overline} subtitle={subtitle} />
        {children}
      </ScrollContent>
    </ScreenFrame>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { FormScrollView } from '../form-scroll-view';
import { ScreenHeader, type ScreenHeaderProps } from '../screen-header';
import { useBottomInset } from '../screen-insets';
import { useTheme } from '../theme';
import { ThemeScope } from '../theme-scope';
import { BrandScreen, BrandScreenHeader } from './brand-screen';
import { SunriseArtwork } from './sunrise-artwork';

interface PanelScreenProps extends Omit<ScreenHeaderProps, 'actions'> {
  /** The control above the artwork, such as a back button. */
  navigation: ReactNode;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom panel over the brand artwork, for the steps between Welcome and Home. */
export function PanelScreen({
  navigation,
  children,
  footer,
  ...header
}: PanelScreenProps): ReactElement {
  const { scheme } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <BrandScreen>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={{ flex: 1 }}
      >
        <BrandScreenHeader>{navigation}</BrandScreenHeader>
        <View className="grow">
          {/* The minimum height lowers the sun behind a tall panel, clear of the header. */}
          <View className="absolute h-full min-h-14 w-full">
            <SunriseArtwork size={800} className="bottom-0 left-1/2" />
          </View>
        </View>
        <ThemeScope scheme={scheme} className="shrink">
          <View
            className="shrink overflow-hidden rounded-t-sheet bg-sheet"
            style={{ paddingBottom: bottomInset }}
          >
            <FormScrollView className="gap-3 px-gutter pb-2 pt-5">
              <ScreenHeader {...header} />
              {children}
            </FormScrollView>
            {footer ? <View className="gap-1 px-gutter py-3">{footer}</View> : null}
          </View>
        </ThemeScope>
      </KeyboardAvoidingView>
    </BrandScreen>
  );
}

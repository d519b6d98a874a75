import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n';

import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { Text } from './text';

export interface ScreenHeaderProps {
  title: string;
  overline?: string;
  subtitle?: string;
  /** Icon buttons on the right. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  overline,
  subtitle,
  actions,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="gap-1 pb-2 pt-2">
      <View className="min-h-touch flex-row flex-wrap content-center items-center gap-2">
        <View className="grow basis-28 gap-1">
          {overline ? (
            <Text variant="overline" color="accent">
              {overline}
            </Text>
          ) : null}
          <Text role="heading" variant="title">
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
    </View>
  );
}

interface NavigationBarProps {
  title?: string;
  actions?: ReactNode;
  onBack?: () => void;
}

/** The pinned row of a stack screen: back button, optional compact title and actions. */
export function NavigationBar({
  title,
  actions,
  onBack = navigateBack,
}: NavigationBarProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-gutter pb-1.5 pt-2">
      <IconButton icon={ChevronLeft} accessibilityLabel={strings.common.back} onPress={onBack} />
      <Text variant="label" numberOfLines={1} className="ml-1 flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
}

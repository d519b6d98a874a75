import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { CheckboxIndicator } from './checkbox';
import { Icon, type IconComponent } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import type { Tone } from './tokens';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Badges, which wrap under the subtitle. */
  children?: ReactNode;
  /** Replaces the chevron. A control here needs a row without `onPress`. */
  trailing?: ReactNode;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  onLongPress?: () => void;
}

function ListRowContent({ title, subtitle, icon, tone, children }: ListRowProps): ReactElement {
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children ? <View className="mt-1.5 flex-row flex-wrap gap-1.5">{children}</View> : null}
      </View>
    </>
  );
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, trailing, isSelected, accessibilityLabel, onPress, onLongPress } = props;
  const className = clsx(
    'flex-row items-center gap-3.5 rounded-card border bg-card p-3.5',
    isSelected ? 'border-accent' : 'border-border',
  );
  if (!onPress) {
    return (
      <View className={className}>
        <ListRowContent {...props} />
        {trailing}
      </View>
    );
  }
  const isCheckbox = isSelected !== undefined;
  return (
    <Pressable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={clsx(className, 'active:opacity-70')}
    >
      <ListRowContent {...props} />
      {isCheckbox ? (
        <CheckboxIndicator isChecked={isSelected} />
      ) : (
        (trailing ?? <Icon icon={ChevronRight} color="tertiary" size={18} />)
      )}
    </Pressable>
  );
}

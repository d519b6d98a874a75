import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { palettes } from './tokens';

const rowClasses = 'min-h-button flex-row items-center gap-3.5 px-card py-3.5';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
}

function RowContent({ title, subtitle, icon, isDestructive }: RowContentProps): ReactElement {
  return (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1 gap-0.5">
        <Text variant="label" color={isDestructive ? 'danger' : 'primary'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface SettingsRowProps extends RowContentProps {
  onPress: () => void;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDisabled?: boolean;
}

export function SettingsRow({
  onPress,
  trailing,
  isDisabled = false,
  ...content
}: SettingsRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={[content.title, content.subtitle].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(rowClasses, 'active:opacity-60', isDisabled && 'opacity-40')}
    >
      <RowContent {...content} />
      {trailing ?? <Icon icon={ChevronRight} color="tertiary" size={18} />}
    </Pressable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'isDestructive'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className={rowClasses}>
      <RowContent {...content} />
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={10}
        thumbColor={palettes.light.card}
        trackColor={{ false: colors.neutralFill, true: palettes.light.accentFill }}
      />
    </View>
  );
}

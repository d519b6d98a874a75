import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Divider } from './card';
import { Icon, type IconComponent } from './icon';
import { IconTile } from './icon-tile';
import type { Option } from './option';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';
import { useDeferredAction } from './use-deferred-action';

export interface SheetOption<Value> extends Option<Value> {
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
}

interface OptionRowProps {
  option: SheetOption<unknown>;
  /** When defined, the row is a radio button. */
  isSelected: boolean | undefined;
  onPress: () => void;
}

function OptionRow({ option, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={option.label}
      aria-checked={isSelected}
      accessibilityHint={option.description}
      onPress={onPress}
      className="min-h-button flex-row items-center gap-3.5 py-3 active:opacity-60"
    >
      {option.icon && (
        <IconTile icon={option.icon} tone={option.isDestructive ? 'danger' : 'accent'} />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="label" color={option.isDestructive ? 'danger' : 'primary'}>
          {option.label}
        </Text>
        {option.description ? (
          <Text variant="caption" color="secondary">
            {option.description}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon icon={Check} color="accent" strokeWidth={2.6} />}
    </Pressable>
  );
}

interface OptionSheetProps<Value> extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'subtitle'
> {
  options: readonly SheetOption<Value>[];
  /** The current choice. Omit it for a menu of actions. */
  value?: Value | null;
  /** Runs after the sheet has closed, so it may present a picker or another overlay. */
  onSelect: (value: Value) => void;
  /** Content above the options, such as a search field. */
  children?: ReactNode;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  children,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  const { deferAction, runDeferredAction } = useDeferredAction();
  return (
    <Sheet {...sheet} onClosed={runDeferredAction}>
      {children}
      <View>
        {options.map((option, index) => (
          <Fragment key={String(option.value)}>
            {index > 0 && <Divider />}
            <OptionRow
              option={option}
              isSelected={value === undefined ? undefined : option.value === value}
              onPress={() => {
                deferAction(() => onSelect(option.value));
                sheet.onClose();
              }}
            />
          </Fragment>
        ))}
      </View>
    </Sheet>
  );
}

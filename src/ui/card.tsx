import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

const surfaceClasses = 'rounded-card border border-border bg-card';

interface CardProps {
  children: ReactNode;
  hasPadding?: boolean;
  className?: string;
}

export function Card({ children, hasPadding = true, className }: CardProps): ReactElement {
  return (
    <View className={clsx(surfaceClasses, hasPadding ? 'p-card' : 'overflow-hidden', className)}>
      {children}
    </View>
  );
}

interface PressableCardProps extends CardProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export function PressableCard({
  children,
  hasPadding = true,
  className,
  accessibilityLabel,
  onPress,
}: PressableCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={clsx(
        surfaceClasses,
        'active:opacity-70',
        hasPadding ? 'p-card' : 'overflow-hidden',
        className,
      )}
    >
      {children}
    </Pressable>
  );
}

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={clsx('h-px bg-border', className)} />;
}

/** One card that holds rows, with an inset divider between each pair. */
export function RowGroup({ children, className }: Omit<CardProps, 'hasPadding'>): ReactElement {
  return (
    <Card hasPadding={false} className={className}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="ml-card" />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

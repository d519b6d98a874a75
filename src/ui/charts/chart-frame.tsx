import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface ChartFrameProps extends Omit<ViewProps, 'children' | 'style' | 'onLayout'> {
  /** The chart's text summary. */
  accessibilityLabel: string;
  height: number;
  children: (width: number) => ReactNode;
}

/** Measures the available width and exposes the chart to screen readers as one image. */
export function ChartFrame({
  accessibilityLabel,
  height,
  children,
  ...viewProps
}: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      {...viewProps}
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden className="absolute">
        {width > 0 && children(width)}
      </View>
    </View>
  );
}

import { useRef } from 'react';
import type { ViewProps } from 'react-native';
import type { LineChartProps } from 'react-native-chart-kit/v2';

import { playSelectionHaptic } from '../haptics';
import type { ChartPoint } from './chart-point';

interface TapSelection extends Pick<LineChartProps<ChartPoint>, 'interaction'> {
  /** For a View around the LineChart. */
  releaseHandlers: Pick<ViewProps, 'onTouchEnd' | 'onPointerUp' | 'onTouchCancel'>;
}

/** Defers `onSelect` to the release, because LineChart selects on any touch, even one that scrolls. */
export function useTapSelection(onSelect: ((index: number) => void) | undefined): TapSelection {
  const touchedIndexRef = useRef<number | null>(null);

  function setTouchedIndex(index: number | null): void {
    touchedIndexRef.current = index;
  }

  function commitSelection(): void {
    if (touchedIndexRef.current === null) return;
    playSelectionHaptic();
    onSelect?.(touchedIndexRef.current);
    setTouchedIndex(null);
  }

  return {
    interaction: {
      mode: onSelect ? 'tap' : 'none',
      deselectOnOutsidePress: false,
      // Otherwise the chart keeps its own highlight after `selectedIndex` is cleared.
      selectionPersistence: 'none',
      onSelect: ({ index }) => setTouchedIndex(index),
    },
    releaseHandlers: {
      onTouchEnd: commitSelection,
      onPointerUp: commitSelection,
      onTouchCancel: () => setTouchedIndex(null),
    },
  };
}

import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Scroll offset, in points, at which the large title has left the viewport. */
const TITLE_COLLAPSE_OFFSET = 60;

interface TitleCollapse extends Pick<ScrollViewProps, 'onScroll'> {
  isTitleCollapsed: boolean;
}

/** Tracks when the navigation bar takes over the title of a scrolled screen. */
export function useTitleCollapse(): TitleCollapse {
  const [isTitleCollapsed, setIsTitleCollapsed] = useState(false);
  return {
    isTitleCollapsed,
    onScroll: (event) =>
      setIsTitleCollapsed(event.nativeEvent.contentOffset.y > TITLE_COLLAPSE_OFFSET),
  };
}

import { useState, type ReactElement } from 'react';

import type { TrendReading } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { SectionLabel } from '@/ui/section-label';

import { ReadingRow } from './reading-row';

const COLLAPSED_READING_COUNT = 6;

interface ReadingListProps {
  /** Oldest first. The list shows them newest first. */
  readings: readonly TrendReading[];
  displayUnit: string;
}

export function ReadingList({ readings, displayUnit }: ReadingListProps): ReactElement {
  const text = strings.trends.detail;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReadings = readings.slice(isExpanded ? 0 : -COLLAPSED_READING_COUNT).reverse();
  return (
    <>
      <SectionLabel title={text.readingsTitle} />
      <RowGroup>
        {visibleReadings.map((reading) => (
          <ReadingRow key={reading.rowId} reading={reading} displayUnit={displayUnit} />
        ))}
        {visibleReadings.length < readings.length && (
          <Button
            label={text.showAllReadings(readings.length)}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

import { useState, type ReactElement } from 'react';

import type { Spark } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';

import { EvidenceSheet } from './evidence-sheet';
import { SparkCard } from './spark-card';

const COLLAPSED_SPARK_COUNT = 5;

interface SparkFeedProps {
  sparks: readonly Spark[];
  onDismiss: (sparkId: string) => void;
}

export function SparkFeed({ sparks, onDismiss }: SparkFeedProps): ReactElement {
  const text = strings.sparks;
  const [isExpanded, setIsExpanded] = useState(false);
  const [evidence, setEvidence] = useState<{ spark: Spark; isOpen: boolean }>();
  const overflowCount = sparks.length - COLLAPSED_SPARK_COUNT;
  const visibleSparks = isExpanded ? sparks : sparks.slice(0, COLLAPSED_SPARK_COUNT);

  return (
    <>
      {visibleSparks.map((spark) => (
        <SparkCard
          key={spark.id}
          spark={spark}
          onOpenEvidence={() => setEvidence({ spark, isOpen: true })}
          onDismiss={() => onDismiss(spark.id)}
        />
      ))}
      {overflowCount > 0 && (
        <Button
          label={isExpanded ? text.showFewer : text.showMore(overflowCount)}
          variant="secondary"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {evidence && (
        <EvidenceSheet {...evidence} onClose={() => setEvidence({ ...evidence, isOpen: false })} />
      )}
    </>
  );
}

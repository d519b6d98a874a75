import type { ReactElement } from 'react';

import type { Citation, Spark } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { SourceLink } from '@/ui/source-link';
import { useDeferredAction } from '@/ui/use-deferred-action';

import { EvidenceList } from './evidence-list';
import { openCitation } from './open-citation';
import { SparkChart } from './spark-chart';

interface EvidenceSheetProps {
  spark: Spark;
  isOpen: boolean;
  onClose: () => void;
}

export function EvidenceSheet({ spark, isOpen, onClose }: EvidenceSheetProps): ReactElement {
  const text = strings.sparks;
  const { deferAction, runDeferredAction } = useDeferredAction();

  function openAfterClosing(citation: Citation): void {
    deferAction(() => openCitation(citation));
    onClose();
  }

  return (
    <Sheet
      title={spark.title}
      subtitle={text.asOf(formatDate(spark.evidenceDate))}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={runDeferredAction}
    >
      {(spark.chart ?? spark.comparison) && (
        <Card>
          <SparkChart spark={spark} />
        </Card>
      )}
      {spark.kind === 'pattern' && <Notice tone="pattern" message={text.associationNote} />}
      <EvidenceList citations={spark.evidence} onOpen={openAfterClosing} />
      {spark.source && <SourceLink source={spark.source} />}
    </Sheet>
  );
}

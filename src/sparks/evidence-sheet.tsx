import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Citation, Spark } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { Card, RowGroup } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { SettingsRow } from '@/ui/settings-row';
import { Sheet } from '@/ui/sheet';
import { SourceLink } from '@/ui/source-link';
import { Text } from '@/ui/text';
import { useDeferredAction } from '@/ui/use-deferred-action';

import { getCitationAppearance } from './citation-chips';
import { openCitation } from './open-citation';
import { SparkChart } from './spark-chart';

const LABEL_SEPARATOR = ' · ';

/** Moves the date of a citation label, such as `LDL · 12 Mar 2026`, to a second line. */
function splitLabel(label: string): { title: string; subtitle: string } {
  const [title = label, ...details] = label.split(LABEL_SEPARATOR);
  return { title, subtitle: details.join(LABEL_SEPARATOR) };
}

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
      <View className="gap-2.5">
        <Text role="heading" variant="overline" color="secondary">
          {text.evidenceTitle}
        </Text>
        <RowGroup>
          {spark.evidence.map((citation) => (
            <SettingsRow
              key={citation.ref}
              icon={getCitationAppearance(citation).icon ?? FileText}
              {...splitLabel(citation.label)}
              onPress={() => openAfterClosing(citation)}
            />
          ))}
        </RowGroup>
      </View>
      {spark.source && <SourceLink source={spark.source} />}
    </Sheet>
  );
}

import { clsx } from 'clsx';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GlossaryTerm, Narrative, Passage } from '@/api/schema';
import { groupItems } from '@/collections/grouping';
import { strings } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Card, RowGroup } from '@/ui/card';
import { ListHeading } from '@/ui/list-heading';
import { openWebPage } from '@/ui/open-web-page';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';
import type { Tone } from '@/ui/tokens';
import { fillClasses } from '@/ui/tone-classes';

import { openPage } from '../report-navigation';

const text = strings.reports.detail.narrative;

interface QuoteSectionProps {
  reportId: string;
  title: string;
  tone: Tone;
  passages: Passage[];
}

function QuoteSection({ reportId, title, tone, passages }: QuoteSectionProps): ReactElement | null {
  if (passages.length === 0) return null;
  const passagesByPage = groupItems(passages, (passage) => passage.pageNumber);
  return (
    <View>
      <ListHeading title={title} />
      <Card className="gap-4">
        {Array.from(passagesByPage, ([pageNumber, pagePassages]) => (
          <View key={pageNumber} className="gap-3">
            {pagePassages.map((passage, index) => (
              <View key={index} className="flex-row gap-3">
                <View className={clsx('w-1 rounded-full', fillClasses[tone])} />
                <Text className="flex-1">{text.quote(passage.text)}</Text>
              </View>
            ))}
            <TextButton
              label={text.quotedFrom(pageNumber)}
              icon={FileText}
              className="-mb-3 -mt-2 self-start"
              onPress={() => openPage({ reportId, pageNumber })}
            />
          </View>
        ))}
      </Card>
    </View>
  );
}

function GlossaryRow({ term, definition, isNegated, source }: GlossaryTerm): ReactElement {
  return (
    <View className="items-start gap-1 px-card pb-1 pt-4">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text role="heading" variant="label" className="shrink">
          {term}
        </Text>
        {isNegated && <Badge label={text.negated} />}
      </View>
      <Text color="secondary">{definition}</Text>
      <TextButton
        label={source.publisher}
        icon={BookOpen}
        color="info"
        className="-mt-1.5 py-3"
        onPress={() => openWebPage(source.url)}
      />
    </View>
  );
}

interface NarrativeQuotesProps {
  reportId: string;
  narrative: Narrative;
}

export function NarrativeQuotes({ reportId, narrative }: NarrativeQuotesProps): ReactElement {
  const { impressions, followUps } = narrative;
  return (
    <>
      <QuoteSection
        reportId={reportId}
        title={text.impressions}
        tone="info"
        passages={impressions}
      />
      <QuoteSection
        reportId={reportId}
        title={text.followUps}
        tone="warning"
        passages={followUps}
      />
    </>
  );
}

export function GlossarySection({ terms }: { terms: GlossaryTerm[] }): ReactElement | null {
  if (terms.length === 0) return null;
  return (
    <View>
      <ListHeading title={text.terms} />
      <RowGroup>
        {terms.map((term) => (
          <GlossaryRow key={term.term} {...term} />
        ))}
      </RowGroup>
    </View>
  );
}

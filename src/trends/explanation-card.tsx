import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ResultExplanation } from '@/api/schema';
import { strings } from '@/i18n';
import { Card, Divider } from '@/ui/card';
import { SourceLink } from '@/ui/source-link';
import { Text } from '@/ui/text';

const SECTION_KEYS = ['measures', 'meaning', 'influences'] as const;

interface ExplanationSectionsProps {
  explanation: ResultExplanation;
  titles: Record<(typeof SECTION_KEYS)[number], string>;
}

export function ExplanationSections({
  explanation,
  titles,
}: ExplanationSectionsProps): ReactElement {
  return (
    <>
      {SECTION_KEYS.filter((key) => explanation[key] !== '').map((key) => (
        <View key={key} className="gap-1">
          <Text role="heading" variant="label">
            {titles[key]}
          </Text>
          <Text color="secondary">{explanation[key]}</Text>
        </View>
      ))}
      <Divider />
      <SourceLink source={explanation.source} />
    </>
  );
}

export function ExplanationCard({ explanation }: { explanation: ResultExplanation }): ReactElement {
  return (
    <Card className="gap-4">
      <ExplanationSections explanation={explanation} titles={strings.trends.detail} />
    </Card>
  );
}

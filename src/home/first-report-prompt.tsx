import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { AddReportButton } from '@/ui/add-report-button';
import { BrandBackground } from '@/ui/brand/brand-background';
import { SunriseArtwork } from '@/ui/brand/sunrise-artwork';
import { Card } from '@/ui/card';
import { Entrance } from '@/ui/entrance';
import { FeatureRow } from '@/ui/feature-row';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';

export function FirstReportPrompt(): ReactElement {
  const text = strings.home.empty;
  return (
    <>
      <Entrance>
        <Card hasPadding={false}>
          <BrandBackground className="h-36">
            <SunriseArtwork size={480} className="bottom-0 left-1/2" />
          </BrandBackground>
          <View className="gap-2 p-card">
            <Text role="heading" variant="heading">
              {text.title}
            </Text>
            <Text color="secondary" className="mb-2">
              {text.message}
            </Text>
            <AddReportButton />
          </View>
        </Card>
      </Entrance>
      <Entrance index={1} className="gap-card-gap">
        <SectionLabel title={text.benefitsTitle} />
        <Card className="gap-4">
          <FeatureRow icon={ScanText} {...text.explanations} />
          <FeatureRow icon={ChartLine} {...text.trends} />
          <FeatureRow icon={MessageCircle} {...text.answers} />
        </Card>
      </Entrance>
    </>
  );
}

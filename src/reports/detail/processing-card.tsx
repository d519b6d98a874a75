import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { BrandBackground } from '@/ui/brand/brand-background';
import { SunriseArtwork } from '@/ui/brand/sunrise-artwork';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

const text = strings.reports.detail.processing;

export function ProcessingCard(): ReactElement {
  return (
    <Card hasPadding={false}>
      <BrandBackground className="gap-5 p-card pr-24">
        <SunriseArtwork size={340} hasDots={false} className="bottom-0 right-14" />
        <Icon icon={ScanText} color="accent" size={32} strokeWidth={1.7} />
        <Text role="heading" variant="heading">
          {text.title}
        </Text>
      </BrandBackground>
      <View className="gap-3.5 p-card">
        <ProgressBar accessibilityLabel={text.title} />
        <Text color="secondary">{text.message}</Text>
      </View>
    </Card>
  );
}

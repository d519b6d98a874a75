import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { TextButton } from '@/ui/text-button';

export function LegalLinks(): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-center gap-x-6">
      <TextButton
        label={strings.legal.disclaimer.title}
        onPress={() => router.push('/disclaimer')}
      />
      <TextButton label={strings.legal.privacy.title} onPress={() => router.push('/privacy')} />
    </View>
  );
}

import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import type { PhoneContact } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

const text = strings.assistant;

function dialNumber(number: string): void {
  Linking.openURL(`tel:${number.replaceAll(' ', '')}`).catch(() =>
    showToast({ message: text.callFailed(number), isError: true }),
  );
}

export function CallButtons({ contacts }: { contacts: readonly PhoneContact[] }): ReactElement[] {
  return contacts.map(({ label, number }) => (
    <View key={number} className="gap-1.5">
      <Text aria-hidden variant="overline" color="danger">
        {label}
      </Text>
      <Button
        label={text.call(number)}
        accessibilityLabel={`${text.call(number)}, ${label}`}
        icon={Phone}
        variant="destructive"
        onPress={() => dialNumber(number)}
      />
    </View>
  ));
}

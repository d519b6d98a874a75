import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';

import { strings } from '@/i18n';
import { useAppearanceStore, type AppearancePreference } from '@/ui/appearance-store';
import { OptionSheet, type SheetOption } from '@/ui/option-sheet';
import { SettingsRow } from '@/ui/settings-row';

const text = strings.profile.appearance;

const OPTIONS: SheetOption<AppearancePreference>[] = [
  { value: 'system', label: text.options.system, icon: Smartphone },
  { value: 'light', label: text.options.light, icon: Sun },
  { value: 'dark', label: text.options.dark, icon: Moon },
];

export function AppearanceRow(): ReactElement {
  const { preference, setPreference } = useAppearanceStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={SunMoon}
        title={text.title}
        subtitle={text.options[preference]}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        title={text.title}
        isOpen={isSheetOpen}
        options={OPTIONS}
        value={preference}
        onSelect={setPreference}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

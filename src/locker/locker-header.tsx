import { router } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Report } from '@/api/schema';
import { strings } from '@/i18n';
import { openAddReport } from '@/reports/report-navigation';
import { isExtracted } from '@/reports/report-status';
import { FilterChips } from '@/ui/filter-chips';
import { IconButton } from '@/ui/icon-button';
import { ScreenHeader } from '@/ui/screen-header';
import { SearchField } from '@/ui/search-field';
import { TextButton } from '@/ui/text-button';
import { useAndroidBack } from '@/ui/use-android-back';

import { listTypeOptions, type LockerFilter } from './locker-items';

const text = strings.locker;

interface BrowsingHeaderProps {
  reports: readonly Report[];
  onShare: () => void;
}

export function BrowsingHeader({ reports, onShare }: BrowsingHeaderProps): ReactElement {
  const isOnline = useIsOnline();
  if (reports.length === 0) return <ScreenHeader title={text.title} />;
  return (
    <ScreenHeader
      title={text.title}
      subtitle={text.subtitle(reports.length)}
      actions={
        <>
          <IconButton
            icon={Share}
            accessibilityLabel={text.share}
            isDisabled={!isOnline || !reports.some(isExtracted)}
            onPress={onShare}
          />
          <IconButton
            icon={Plus}
            variant="primary"
            accessibilityLabel={strings.common.addReport}
            isDisabled={!isOnline}
            onPress={openAddReport}
          />
        </>
      }
    />
  );
}

interface SelectionHeaderProps {
  onSelectAll: () => void;
  onCancel: () => void;
}

export function SelectionHeader({ onSelectAll, onCancel }: SelectionHeaderProps): ReactElement {
  useAndroidBack(onCancel);
  return (
    <View>
      <ScreenHeader
        title={text.selection.title}
        subtitle={text.selection.subtitle}
        actions={
          <IconButton icon={X} accessibilityLabel={text.selection.cancel} onPress={onCancel} />
        }
      />
      <View className="-my-2 flex-row flex-wrap justify-between gap-x-4">
        <TextButton
          label={text.selection.existingLinks}
          icon={Link}
          onPress={() => router.push('/shares')}
        />
        <TextButton label={text.selection.selectAll} onPress={onSelectAll} />
      </View>
    </View>
  );
}

interface LockerFiltersProps {
  reports: readonly Report[];
  filter: LockerFilter;
  onChange: (filter: LockerFilter) => void;
}

export function LockerFilters({ reports, filter, onChange }: LockerFiltersProps): ReactElement {
  return (
    <View className="gap-2">
      <SearchField
        label={text.search}
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <FilterChips
        accessibilityLabel={text.typeFilter}
        options={listTypeOptions(reports, filter.type)}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
    </View>
  );
}

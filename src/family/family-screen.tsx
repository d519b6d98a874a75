import { usePrefetchQuery, useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import type { FamilyMember } from '@/api/schema';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { StackScreen } from '@/ui/screen';

import { conditionListQuery, relativeListQuery } from './family-queries';
import { RelativeList } from './relative-list';
import { RelativeSheet } from './relative-sheet';

const text = strings.family;

interface SheetState {
  /** Changes on each opening, so that the sheet starts with a new form. */
  key: number;
  isOpen: boolean;
  relative?: FamilyMember;
}

export function FamilyScreen(): ReactElement {
  const isOnline = useIsOnline();
  const query = useQuery(relativeListQuery);
  const [sheet, setSheet] = useState<SheetState>({ key: 0, isOpen: false });
  usePrefetchQuery(conditionListQuery);

  function openSheet(relative?: FamilyMember): void {
    setSheet({ key: sheet.key + 1, isOpen: true, relative });
  }

  const addAction = {
    label: text.addRelative,
    icon: Plus,
    isDisabled: !isOnline,
    onPress: () => openSheet(),
  };
  return (
    <>
      <StackScreen
        overline={text.overline}
        title={text.title}
        subtitle={text.subtitle}
        onRefresh={query.refetch}
        footer={query.data?.length ? <Button {...addAction} /> : undefined}
      >
        <QueryView
          query={query}
          empty={<EmptyState icon={Users} {...text.empty} action={addAction} />}
        >
          {(relatives) => <RelativeList relatives={relatives} onSelect={openSheet} />}
        </QueryView>
        {query.data && <Notice message={text.note} />}
      </StackScreen>
      <RelativeSheet
        key={sheet.key}
        relative={sheet.relative}
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </>
  );
}

import Baby from 'lucide-react-native/icons/baby';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Fragment, type ReactElement } from 'react';

import type { FamilyMember, Relation } from '@/api/schema';
import { groupItems } from '@/collections/grouping';
import { strings } from '@/i18n';
import type { IconComponent } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { SectionLabel } from '@/ui/section-label';

import { RELATIONS } from './relative-form';

const text = strings.family;

const RELATION_ICONS: Record<Relation, IconComponent> = {
  parent: UserRound,
  sibling: UsersRound,
  grandparent: TreeDeciduous,
  child: Baby,
  other: PersonStanding,
};

function describeOnset({ onsetAge }: FamilyMember): string {
  return onsetAge === null ? text.unknownOnset : text.onset(onsetAge);
}

interface RelativeListProps {
  relatives: readonly FamilyMember[];
  onSelect: (relative: FamilyMember) => void;
}

export function RelativeList({ relatives, onSelect }: RelativeListProps): ReactElement[] {
  const relativesByRelation = groupItems(relatives, (relative) => relative.relation);
  return RELATIONS.filter((relation) => relativesByRelation.has(relation)).map((relation) => (
    <Fragment key={relation}>
      <SectionLabel title={text.relationGroups[relation]} />
      {relativesByRelation.get(relation)?.map((relative) => (
        <ListRow
          key={relative.id}
          icon={RELATION_ICONS[relation]}
          title={relative.condition}
          subtitle={describeOnset(relative)}
          accessibilityLabel={`${text.relations[relation]}, ${relative.condition}, ${describeOnset(relative)}`}
          onPress={() => onSelect(relative)}
        />
      ))}
    </Fragment>
  ));
}

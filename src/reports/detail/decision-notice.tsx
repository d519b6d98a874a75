import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '@/ui/action';
import { Chip } from '@/ui/chip';
import type { IconComponent } from '@/ui/icon';
import { Notice } from '@/ui/notice';
import type { Tone } from '@/ui/tokens';

interface DecisionNoticeProps {
  title: string;
  message: string;
  tone: Tone;
  icon: IconComponent;
  actions: Action[];
}

/** A notice about the report, with one button for each choice. */
export function DecisionNotice({ actions, ...notice }: DecisionNoticeProps): ReactElement {
  return (
    <Notice {...notice}>
      <View className="-mb-1 mt-1 flex-row flex-wrap gap-x-2">
        {actions.map((action, index) => (
          <Chip key={index} {...action} />
        ))}
      </View>
    </Notice>
  );
}

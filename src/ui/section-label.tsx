import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from './action';
import { Text } from './text';
import { TextButton } from './text-button';

interface SectionLabelProps {
  title: string;
  action?: Action;
}

/** A heading between cards. Its margin assumes a parent with `gap-card-gap`, as screens have. */
export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <View className="-mb-3 mt-1 min-h-touch flex-row items-center justify-between gap-3">
      <Text role="heading" variant="overline" color="secondary" className="shrink">
        {title}
      </Text>
      {action && <TextButton {...action} className="justify-end" />}
    </View>
  );
}

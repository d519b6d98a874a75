import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from './action';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { TextButton } from './text-button';
import type { Tone } from './tokens';
import { tintClasses } from './tone-classes';

interface BannerProps {
  icon: IconComponent;
  message: string;
  tone?: Tone;
  action?: Action;
}

/** An app-wide status, such as being offline, at the top of a screen. */
export function Banner({ icon, message, tone = 'warning', action }: BannerProps): ReactElement {
  return (
    <View
      className={clsx(
        'mx-gutter mb-1 mt-2 flex-row items-center gap-2.5 rounded-field px-3.5',
        tintClasses[tone],
      )}
    >
      <Icon icon={icon} color={tone} size={16} />
      <Text role="alert" variant="badge" color={tone} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && <TextButton {...action} color="primary" className="justify-end" />}
    </View>
  );
}

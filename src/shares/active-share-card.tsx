import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Report, Share } from '@/api/schema';
import { strings } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import { Card, Divider } from '@/ui/card';
import { DestructiveDialog } from '@/ui/destructive-dialog';
import { Icon, type IconComponent } from '@/ui/icon';
import { IconTile } from '@/ui/icon-tile';
import { Text } from '@/ui/text';
import { TextButton } from '@/ui/text-button';

import { LinkActions } from './link-actions';
import { markShareRevoked, useRevokeShareMutation } from './share-queries';
import { describeLastOpened, describeShare } from './share-text';

const text = strings.shares;

function PropertyRow({ icon, label }: { icon: IconComponent; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon icon={icon} color="tertiary" size={15} />
      <Text variant="caption" color="secondary" className="flex-1">
        {label}
      </Text>
    </View>
  );
}

function RevokeButton({ shareId }: { shareId: string }): ReactElement {
  const isOnline = useIsOnline();
  const revokeMutation = useRevokeShareMutation(shareId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton
        label={text.revoke}
        color="danger"
        className="-my-3 justify-end"
        isDisabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <DestructiveDialog
        text={text.revocation}
        mutation={revokeMutation}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onCompleted={() => markShareRevoked(shareId)}
      />
    </>
  );
}

interface ActiveShareCardProps {
  share: Share;
  reports: readonly Report[];
  isNew: boolean;
}

export function ActiveShareCard({ share, reports, isNew }: ActiveShareCardProps): ReactElement {
  const { title, details } = describeShare(share, reports);
  return (
    <Card hasPadding={false}>
      {isNew && (
        <View className="flex-row items-center gap-2.5 bg-accent px-card py-3.5">
          <Icon icon={CircleCheck} color="inverse" />
          <Text variant="label" color="inverse" className="flex-1">
            {text.ready}
          </Text>
        </View>
      )}
      <View className="gap-3.5 p-card">
        <View className="flex-row items-start gap-3.5">
          <IconTile icon={Link} />
          <View className="min-h-touch flex-1 justify-center gap-0.5">
            <View className="flex-row items-center gap-2">
              <Text role="heading" variant="label" className="flex-1">
                {title}
              </Text>
              {/* The key discards the dialog's state when the list recycles this card. */}
              <RevokeButton key={share.id} shareId={share.id} />
            </View>
            {details.map((detail, index) => (
              <Text key={index} variant="caption" color="secondary">
                {detail}
              </Text>
            ))}
          </View>
        </View>
        <Divider />
        <View className="gap-2">
          <PropertyRow icon={Clock} label={text.expires(formatDateTime(share.expiresAt))} />
          <PropertyRow icon={Eye} label={describeLastOpened(share)} />
          <PropertyRow
            icon={FileText}
            label={share.includeOriginals ? text.withOriginals : text.resultsOnly}
          />
        </View>
        <LinkActions url={share.url} />
      </View>
    </Card>
  );
}

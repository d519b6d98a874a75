import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { strings } from '@/i18n';
import { DestructiveDialog } from '@/ui/destructive-dialog';
import { IconButton } from '@/ui/icon-button';
import { QueryView } from '@/ui/query-view';
import { FixedScreen } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';

import { useClearChatMutation } from './chat-queries';
import { Composer } from './composer';
import { ExchangeList } from './exchange-list';
import { Introduction } from './introduction';
import { useConversation, type Conversation } from './use-conversation';

const text = strings.assistant;

function ClearButton({ conversation }: { conversation: Conversation }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const clearMutation = useClearChatMutation();
  return (
    <>
      {conversation.exchanges.length > 0 && (
        <IconButton
          icon={Eraser}
          accessibilityLabel={text.clear}
          isDisabled={!conversation.canAsk}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <DestructiveDialog
        text={text.clearDialog}
        mutation={clearMutation}
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onCompleted={conversation.discardFailedQuestion}
      />
    </>
  );
}

export function AskScreen(): ReactElement {
  const conversation = useConversation();
  return (
    <FixedScreen
      footer={
        <>
          <Composer conversation={conversation} />
          <Text variant="caption" color="tertiary" className="text-center">
            {text.disclaimer}
          </Text>
        </>
      }
    >
      <View className="px-gutter">
        <ScreenHeader title={text.title} actions={<ClearButton conversation={conversation} />} />
      </View>
      {conversation.exchanges.length > 0 ? (
        <ExchangeList conversation={conversation} />
      ) : (
        <ScrollView
          contentContainerClassName="px-gutter py-card-gap"
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        >
          <QueryView query={conversation.historyQuery}>
            {() => <Introduction conversation={conversation} />}
          </QueryView>
        </ScrollView>
      )}
    </FixedScreen>
  );
}

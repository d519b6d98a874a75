import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { strings } from '@/i18n';
import { getFieldBorderClass } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { TextInput } from '@/ui/text-input';

import type { Conversation } from './use-conversation';

const text = strings.assistant.composer;

// The limit of ChatQuestion.text in server/openapi.yaml.
const MAX_QUESTION_LENGTH = 4000;

export function Composer({ conversation }: { conversation: Conversation }): ReactElement {
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const canSend = conversation.canAsk && draft.trim() !== '';

  function sendDraft(): void {
    if (!canSend) return;
    conversation.askQuestion(draft.trim());
    setDraft('');
    Keyboard.dismiss();
  }

  return (
    <View
      className={clsx(
        'flex-row items-center gap-2 rounded-sheet border py-1 pl-5 pr-1',
        isOnline ? 'bg-card' : 'bg-neutral-tint',
        getFieldBorderClass(undefined, isFocused),
      )}
    >
      <TextInput
        accessibilityLabel={text.label}
        placeholder={isOnline ? text.placeholder : text.offlinePlaceholder}
        value={draft}
        onChangeText={setDraft}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={sendDraft}
        editable={isOnline}
        aria-disabled={!isOnline}
        maxLength={MAX_QUESTION_LENGTH}
        multiline
        returnKeyType="send"
        submitBehavior="submit"
        className="max-h-28"
      />
      <IconButton
        icon={ArrowUp}
        accessibilityLabel={text.send}
        variant="accent"
        isDisabled={!canSend}
        className="self-end"
        onPress={sendDraft}
      />
    </View>
  );
}

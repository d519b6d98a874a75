import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { getErrorMessage } from '@/api/error-message';
import { strings } from '@/i18n';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

import { AnswerCard } from './answer-card';
import type { Exchange } from './exchanges';
import type { Conversation } from './use-conversation';

const text = strings.assistant;

function QuestionBubble({ questionText }: { questionText: string }): ReactElement {
  return (
    <View className="max-w-[85%] self-end rounded-card rounded-br-small bg-accent px-4 py-2.5">
      <Text selectable color="inverse">
        {questionText}
      </Text>
    </View>
  );
}

function SendStatus({ conversation }: { conversation: Conversation }): ReactElement {
  const { colors } = useTheme();
  const { sendError, canAsk, retryQuestion } = conversation;
  if (sendError) {
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(sendError)}
        action={{ label: strings.common.retry, isDisabled: !canAsk, onPress: retryQuestion }}
      />
    );
  }
  return (
    <Card className="flex-row items-center gap-3 self-start">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text color="secondary" className="shrink">
        {text.pendingAnswer}
      </Text>
    </Card>
  );
}

interface ExchangeViewProps {
  exchange: Exchange;
  isLatest: boolean;
  conversation: Conversation;
}

export function ExchangeView({
  exchange,
  isLatest,
  conversation,
}: ExchangeViewProps): ReactElement {
  const { questionText, answer } = exchange;
  const suggestions = isLatest && answer ? answer.suggestions : [];
  return (
    <View className="gap-card-gap px-gutter py-2.5">
      {questionText ? <QuestionBubble questionText={questionText} /> : null}
      {answer ? <AnswerCard answer={answer} /> : <SendStatus conversation={conversation} />}
      {suggestions.length > 0 && (
        <View className="-my-1 flex-row flex-wrap gap-x-2">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              icon={CornerDownRight}
              isDisabled={!conversation.canAsk}
              onPress={() => conversation.askQuestion(suggestion)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { strings } from '@/i18n';
import { AddReportButton } from '@/ui/add-report-button';
import { BrandBackground } from '@/ui/brand/brand-background';
import { SunriseArtwork } from '@/ui/brand/sunrise-artwork';
import { RowGroup } from '@/ui/card';
import { Entrance } from '@/ui/entrance';
import { Icon } from '@/ui/icon';
import { QueryView } from '@/ui/query-view';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';

import { suggestionListQuery } from './chat-queries';
import type { Conversation } from './use-conversation';

const text = strings.assistant;

const rowClasses = 'flex-row items-center gap-3 px-card py-4';

interface IntroductionCardProps {
  title: string;
  message: string;
  children?: ReactNode;
}

function IntroductionCard({ title, message, children }: IntroductionCardProps): ReactElement {
  return (
    <BrandBackground className="gap-4 rounded-card border border-border p-gutter">
      <SunriseArtwork size={400} className="right-3 top-3" hasDots={false} />
      <View className="gap-2">
        <Text role="heading" variant="title" className="pr-14">
          {title}
        </Text>
        <Text>{message}</Text>
      </View>
      {children}
    </BrandBackground>
  );
}

function SuggestedQuestions({
  questions,
  conversation,
}: {
  questions: string[];
  conversation: Conversation;
}): ReactElement {
  const { title, message, suggestionsTitle } = text.introduction;
  return (
    <>
      <IntroductionCard title={title} message={message} />
      <SectionLabel title={suggestionsTitle} />
      <RowGroup>
        {questions.map((question) => (
          <Pressable
            key={question}
            role="button"
            disabled={!conversation.canAsk}
            onPress={() => conversation.askQuestion(question)}
            className={clsx(rowClasses, 'active:opacity-60', !conversation.canAsk && 'opacity-40')}
          >
            <Text className="flex-1">{question}</Text>
            <Icon icon={ArrowUpRight} color="accent" size={18} />
          </Pressable>
        ))}
      </RowGroup>
    </>
  );
}

function ExampleQuestions({ questions }: { questions: string[] }): ReactElement {
  const { title, message, suggestionsTitle } = text.noRecords;
  return (
    <>
      <IntroductionCard title={title} message={message}>
        <AddReportButton />
      </IntroductionCard>
      <SectionLabel title={suggestionsTitle} />
      <RowGroup>
        {questions.map((question) => (
          <View key={question} className={rowClasses}>
            <Icon icon={MessageCircle} color="tertiary" size={18} />
            <Text color="secondary" className="flex-1">
              {question}
            </Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

/** What an empty conversation shows. */
export function Introduction({ conversation }: { conversation: Conversation }): ReactElement {
  const query = useQuery(suggestionListQuery);
  return (
    <QueryView query={query}>
      {({ items, hasRecords }) => (
        <Entrance className="gap-card-gap">
          {hasRecords ? (
            <SuggestedQuestions questions={items} conversation={conversation} />
          ) : (
            <ExampleQuestions questions={items} />
          )}
        </Entrance>
      )}
    </QueryView>
  );
}

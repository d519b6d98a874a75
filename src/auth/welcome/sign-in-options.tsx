import { clsx } from 'clsx';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { ErrorNotice } from '@/ui/request-error';

import { useIdentityProviders, useIdentitySignInMutation } from '../sign-in-hooks';
import { AppleLogo, GoogleLogo } from './provider-logos';

const providerLogos = { apple: AppleLogo, google: GoogleLogo };

/** With `isCompact`, the providers are logo buttons in one row with the email button. */
export function SignInOptions({ isCompact }: { isCompact: boolean }): ReactElement {
  const text = strings.auth.welcome;
  const providers = useIdentityProviders();
  const signIn = useIdentitySignInMutation();
  const pendingProvider = signIn.isPending ? signIn.variables : null;
  const isRow = isCompact && providers.length > 0;

  const providerButtons = providers.map((provider) => {
    const label = text.providers[provider];
    const buttonProps = {
      icon: providerLogos[provider],
      isLoading: pendingProvider === provider,
      isDisabled: signIn.isPending && pendingProvider !== provider,
      onPress: (): void => signIn.mutate(provider),
    };
    return isRow ? (
      <IconButton
        key={provider}
        {...buttonProps}
        accessibilityLabel={label}
        variant="primary"
        className="grow"
      />
    ) : (
      <Button key={provider} {...buttonProps} label={label} />
    );
  });

  return (
    <View className="gap-2">
      <ErrorNotice error={signIn.error} />
      <View className={clsx('gap-2', isRow && 'flex-row flex-wrap')}>
        {providerButtons}
        <Button
          label={isRow ? text.shortEmail : text.email}
          accessibilityLabel={text.email}
          icon={Mail}
          variant={providers.length > 0 ? 'secondary' : 'primary'}
          size={isCompact ? 'compact' : 'regular'}
          isDisabled={signIn.isPending}
          className={clsx(isRow && 'grow')}
          onPress={() => router.push('/email-code')}
        />
      </View>
    </View>
  );
}

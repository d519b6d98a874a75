import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/error-message';
import { strings } from '@/i18n';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { useIdentityProviders, useIdentitySignInMutation } from '../sign-in-hooks';
import { AppleLogo, GoogleLogo } from './provider-logos';

const providerLogos = { apple: AppleLogo, google: GoogleLogo };

export function SignInOptions(): ReactElement {
  const text = strings.auth.welcome;
  const providers = useIdentityProviders();
  const signIn = useIdentitySignInMutation();
  const pendingProvider = signIn.isPending ? signIn.variables : null;
  return (
    <View className="gap-2">
      {signIn.error && <Notice tone="danger" message={getErrorMessage(signIn.error)} />}
      {providers.map((provider) => (
        <Button
          key={provider}
          label={text.providers[provider]}
          icon={providerLogos[provider]}
          isLoading={pendingProvider === provider}
          isDisabled={signIn.isPending && pendingProvider !== provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <Button
        label={text.email}
        icon={Mail}
        variant={providers.length > 0 ? 'secondary' : 'primary'}
        isDisabled={signIn.isPending}
        onPress={() => router.push('/email-code')}
      />
    </View>
  );
}

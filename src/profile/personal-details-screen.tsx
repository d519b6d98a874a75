import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/connectivity';
import type { User } from '@/api/schema';
import { useUpdateAccountMutation } from '@/auth/account-hooks';
import { useUser } from '@/auth/session-store';
import { strings } from '@/i18n';
import { usePersonalDetailsForm, type PersonalDetails } from '@/onboarding/personal-details';
import { PersonalDetailsFields } from '@/onboarding/personal-details-fields';
import { Button } from '@/ui/button';
import { playSuccessHaptic } from '@/ui/haptics';
import { navigateBack } from '@/ui/navigate-back';
import { ErrorNotice } from '@/ui/request-error';
import { StackScreen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { useUnsavedChangesGuard } from '@/ui/use-unsaved-changes-guard';

const text = strings.profile.personalDetails;

function PersonalDetailsEditor({ user }: { user: User }): ReactElement {
  const isOnline = useIsOnline();
  const form = usePersonalDetailsForm(user);
  const { isDirty } = form.formState;
  const { discardDialog, allowExit } = useUnsavedChangesGuard(isDirty);
  const { mutate: updateAccount, isPending, error } = useUpdateAccountMutation();

  function saveDetails(details: PersonalDetails): void {
    updateAccount(details, {
      onSuccess() {
        playSuccessHaptic();
        showToast({ message: text.saved });
        allowExit();
        navigateBack();
      },
    });
  }

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        label={strings.common.save}
        isDisabled={!isDirty || !isOnline}
        isLoading={isPending}
        onPress={form.handleSubmit(saveDetails)}
      />
    </>
  );

  return (
    <StackScreen
      overline={strings.profile.title}
      title={text.title}
      subtitle={text.purpose}
      footer={footer}
    >
      <PersonalDetailsFields form={form} />
      {discardDialog}
    </StackScreen>
  );
}

export function PersonalDetailsScreen(): ReactElement | null {
  const user = useUser();
  return user ? <PersonalDetailsEditor user={user} /> : null;
}

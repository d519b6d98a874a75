import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api/client';
import { invalidateHealthData } from '@/api/invalidation';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import type { UserUpdate } from '@/api/schema';
import { useDevice } from '@/device/device';
import { strings } from '@/i18n';
import { showToast } from '@/ui/toast';

import { endSession, updateSessionUser } from './session';

/** Brings changes made on another phone into the session's user. */
export function useAccountSync(): void {
  const device = useDevice();
  useQuery({
    queryKey: queryKeys.account,
    async queryFn({ signal }) {
      const user = await unwrapResponse(api.GET('/account', { signal }));
      await updateSessionUser(device, user);
      return user;
    },
    notifyOnChangeProps: [],
    meta: { isPersisted: false },
  });
}

export function useUpdateAccountMutation(): UseMutationResult<void, Error, UserUpdate> {
  const device = useDevice();
  return useMutation({
    async mutationFn(body) {
      const user = await unwrapResponse(api.PATCH('/account', { body }));
      // A read that started before this update would overwrite it.
      await queryClient.cancelQueries({ queryKey: queryKeys.account });
      await updateSessionUser(device, user);
    },
    // Default reference ranges depend on age and sex.
    onSuccess: () => void invalidateHealthData(),
  });
}

/** Erases the phone's data even when the server cannot be told. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const device = useDevice();
  return useMutation({
    async mutationFn() {
      await api.POST('/auth/signout');
    },
    onSettled: () => endSession(device),
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const device = useDevice();
  return useMutation({
    async mutationFn() {
      await api.DELETE('/account');
      await endSession(device);
    },
    onSuccess: () => showToast({ message: strings.profile.deleteAccount.deleted }),
  });
}

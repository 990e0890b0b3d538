import { useQueryClient } from '@tanstack/react-query';

import { useServices } from './useServices';

const RESEND_SECONDS = 60;

/** Returns the operations on the signed-in person's own account. */
export function useSession() {
  const { api, session } = useServices();
  const queryClient = useQueryClient();

  /** Resolves to the number of seconds until another code may be requested. */
  async function sendCode(phone) {
    try {
      await api.sendCode({ phone });
      return RESEND_SECONDS;
    } catch (error) {
      // Someone who went back and entered the same number again already has a valid code.
      if (error.code === 'rate_limited' && error.details.retryAfterSeconds <= RESEND_SECONDS) {
        return error.details.retryAfterSeconds;
      }
      throw error;
    }
  }

  async function renameUser(displayName) {
    await session.setAccount(await api.updateUser({ displayName }));
    queryClient.invalidateQueries({ queryKey: ['account'] });
  }

  return {
    sendCode,
    signInWithCode: async (phone, code) => session.signIn((await api.verifyCode({ phone, code })).token),
    signOut: session.signOut,
    refreshAccount: session.refresh,
    renameUser,
  };
}

import { useServices } from './useServices';

const RESEND_SECONDS = 60;

/** Returns the operations on the signed-in person's own account. */
export function useSession() {
  const { api, session } = useServices();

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

  return {
    sendCode,
    signInWithCode: async (phone, code) => session.signIn((await api.verifyCode({ phone, code })).token),
    signOut: session.signOut,
    refreshAccount: session.refresh,
    renameUser: async (displayName) => session.setAccount(await api.updateUser({ displayName })),
  };
}

import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';

import {useSession} from '@/entities/session/model/useSession';
import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {ApiError, getErrorMessage, hasErrorCode} from '@/shared/api/ApiError';
import {useApi} from '@/shared/api/client';

type Attempt =
  | {type: 'request_code'; email: string}
  | {type: 'verify_code'; email: string; code: string}
  | {type: 'google'};

export interface SignIn {
  /** Set once a code was sent. `requestCount` grows with each resend. */
  codeRequest: {email: string; requestCount: number} | null;
  /** True when Google's word for the email address needs a code to back it. */
  needsEmailConfirmation: boolean;
  pendingType: Attempt['type'] | null;
  codeError: string | null;
  failure: {message: string; retry?: () => void} | null;
  submit: (attempt: Attempt) => void;
  changeEmail: () => void;
}

export function useSignIn(): SignIn {
  const api = useApi();
  const {googleSignIn} = useAdapters();
  const signIn = useSession(state => state.signIn);
  const [codeRequest, setCodeRequest] = useState<SignIn['codeRequest']>(null);
  const [googleIdToken, setGoogleIdToken] = useState<string | null>(null);
  // A code works once, so a retry after it was accepted must reuse its token.
  const issuedTokenRef = useRef<string | null>(null);

  async function requestCode(email: string): Promise<void> {
    await api.post('/auth/email/request', {body: {email}});
    issuedTokenRef.current = null;
    setCodeRequest(previous => ({
      email,
      requestCount: (previous?.requestCount ?? 0) + 1,
    }));
  }

  async function verifyCode(email: string, code: string): Promise<void> {
    issuedTokenRef.current ??= (
      await api.post('/auth/email/verify', {body: {email, code, googleIdToken}})
    ).token;
    await signIn(issuedTokenRef.current);
  }

  async function signInWithGoogle(): Promise<void> {
    const idToken = await googleSignIn.requestIdToken();
    if (idToken === null) {
      return;
    }
    try {
      await signIn((await api.post('/auth/google', {body: {idToken}})).token);
    } catch (refusal) {
      if (!hasErrorCode(refusal, 'email_verification_required')) {
        throw refusal;
      }
      setGoogleIdToken(idToken);
    }
  }

  const {mutate, reset, error, variables, isPending} = useMutation({
    mutationFn(attempt: Attempt) {
      switch (attempt.type) {
        case 'request_code':
          return requestCode(attempt.email);
        case 'verify_code':
          return verifyCode(attempt.email, attempt.code);
        case 'google':
          return signInWithGoogle();
      }
    },
  });

  const isWrongCode = hasErrorCode(error, 'invalid_code');
  const canRetry = !(error instanceof ApiError) || error.isRetryable;

  return {
    codeRequest,
    needsEmailConfirmation: googleIdToken !== null,
    pendingType: isPending ? variables.type : null,
    codeError: isWrongCode ? error.message : null,
    failure:
      error && !isWrongCode
        ? {
            message: getErrorMessage(error),
            retry: canRetry ? () => mutate(variables) : undefined,
          }
        : null,
    submit(attempt) {
      if (!isPending) {
        mutate(attempt);
      }
    },
    changeEmail() {
      reset();
      setCodeRequest(null);
      setGoogleIdToken(null);
    },
  };
}

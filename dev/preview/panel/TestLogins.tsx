import {useMutation, useQuery} from '@tanstack/react-query';

import {requestDevApi} from '../devApi';
import type {DemoSettings, DevSession} from '../devApiTypes';

interface TestLoginsProps {
  onSignIn: (session: DevSession) => void;
}

export function TestLogins({onSignIn}: TestLoginsProps) {
  const {data} = useQuery({
    queryKey: ['logins'],
    queryFn: () => requestDevApi<DemoSettings>('logins'),
    retry: true,
    retryDelay: 1000,
  });
  const signIn = useMutation({
    mutationFn: (email: string) =>
      requestDevApi<DevSession>('sessions', {email}),
    onSuccess: onSignIn,
  });

  return (
    <section>
      <h2>Sign in as</h2>
      {!data && <p>Waiting for the API…</p>}
      {signIn.error && <p role="alert">{signIn.error.message}</p>}
      {data?.logins.map(login => (
        <button
          key={login.email}
          className="login"
          onClick={() => signIn.mutate(login.email)}>
          <strong>{login.email}</strong>
          <small>{login.description}</small>
        </button>
      ))}
    </section>
  );
}

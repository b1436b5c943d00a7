import {useState, type ReactElement} from 'react';

import {useSignIn} from '../model/useSignIn';
import {CodeForm} from './CodeForm';
import {EmailForm} from './EmailForm';
import {EntryLayout} from './EntryLayout';

export function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  const {codeRequest} = signIn;
  const [lastEmail, setLastEmail] = useState('');

  if (codeRequest && codeRequest.email !== lastEmail) {
    setLastEmail(codeRequest.email);
  }

  return (
    <EntryLayout isHero={codeRequest === null}>
      {codeRequest ? (
        <CodeForm
          key={codeRequest.requestCount}
          signIn={signIn}
          email={codeRequest.email}
          isResent={codeRequest.requestCount > 1}
        />
      ) : (
        <EmailForm signIn={signIn} initialEmail={lastEmail} />
      )}
    </EntryLayout>
  );
}

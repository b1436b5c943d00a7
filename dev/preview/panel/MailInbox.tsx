import {useQuery} from '@tanstack/react-query';

import {requestDevApi} from '../devApi';
import type {MailMessage} from '../devApiTypes';

export function MailInbox() {
  const {data} = useQuery({
    queryKey: ['inbox'],
    queryFn: () => requestDevApi<{messages: MailMessage[]}>('mail'),
    refetchInterval: 1500,
  });
  const messages = data?.messages.slice(0, 3) ?? [];

  return (
    <section>
      <h2>Mail inbox</h2>
      {messages.length === 0 && (
        <p>Sign-in codes and invitations arrive here.</p>
      )}
      {messages.map((message, index) => (
        <details key={message.id} open={index === 0}>
          <summary>
            <strong>{message.subject}</strong>
            <small>
              {message.to} · {new Date(message.receivedAt).toLocaleTimeString()}
            </small>
          </summary>
          <pre>{message.text.trim()}</pre>
        </details>
      ))}
    </section>
  );
}

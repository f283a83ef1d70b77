import { useEffect, useState, type ReactElement } from 'react';
import type { InboxMessage } from '../../controlApi';
import { controlApi } from '../pageSettings';

const POLL_INTERVAL_MS = 1500;
const VISIBLE_MESSAGE_COUNT = 5;

export default function Inbox(): ReactElement {
  const [messages, setMessages] = useState<InboxMessage[]>([]);
  useEffect(() => {
    const timer = setInterval(
      () => controlApi.listMail().then(setMessages, () => setMessages([])),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <div>
      {messages.length === 0 && 'Sign in with any address and its code arrives here.'}
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, subject, text }, index) => (
        <article key={index}>
          <b>{subject}</b>
          <div>To: {to}</div>
          {text}
        </article>
      ))}
    </div>
  );
}

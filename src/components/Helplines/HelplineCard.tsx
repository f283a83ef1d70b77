import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import type { Helpline } from '../../types/helpline.type';
import AppText from '../AppText';
import Badge from '../Badge';
import CallButton from '../CallButton';
import Card from '../Card';
import LinkButton from '../LinkButton';
import WebLinkButton from './WebLinkButton';

function buildSmsUrl(number: string, keyword: string | undefined): string {
  if (!keyword) return `sms:${number}`;
  return `sms:${number}${Platform.OS === 'ios' ? '&' : '?'}body=${keyword}`;
}

export default function HelplineCard({ line }: { line: Helpline }): ReactElement {
  const { name, phone, sms, smsKeyword, chatUrl, hours, note } = line;
  const isAlwaysOpen = hours === '24/7';
  return (
    <Card
      title={name}
      gap="sm"
      accessory={isAlwaysOpen && <Badge label={hours} tone="safe" icon="clock-outline" />}
    >
      {hours && !isAlwaysOpen && <AppText color="muted">Hours: {hours}</AppText>}
      {note && <AppText color="muted">{note}</AppText>}
      {phone && <CallButton label={`Call ${phone}`} phone={phone} />}
      {sms && (
        <LinkButton
          label={smsKeyword ? `Text ${smsKeyword} to ${sms}` : `Text ${sms}`}
          icon="message-text-outline"
          variant={phone ? 'secondary' : 'primary'}
          url={buildSmsUrl(sms, smsKeyword)}
          fallback={{
            message: `Couldn't open your messages. Text ${smsKeyword ?? 'anything'} to:`,
            text: sms,
          }}
        />
      )}
      {chatUrl && <WebLinkButton label="Chat online" icon="forum-outline" url={chatUrl} />}
    </Card>
  );
}

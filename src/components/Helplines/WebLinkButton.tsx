import type { ReactElement } from 'react';
import type { IconName } from '../Icon';
import LinkButton from '../LinkButton';

export default function WebLinkButton(props: {
  label: string;
  icon: IconName;
  url: string;
}): ReactElement {
  const fallback = {
    message: "Couldn't open the page. Its address is:",
    text: props.url.replace('https://', ''),
  };
  return <LinkButton {...props} variant="secondary" fallback={fallback} />;
}

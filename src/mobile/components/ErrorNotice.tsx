import type { ReactNode } from 'react';
import type { IconName } from '../config/icons';
import type { Tone } from '../config/theme';
import { useAnnouncement } from '../hooks/announcement';
import { Notice } from './Notice';

export interface ErrorNoticeProps {
  title: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** Reports that the user's action failed. Unlike a plain `Notice`, it is announced to screen readers. */
export function ErrorNotice({
  title,
  message,
  tone = 'red',
  icon = 'alert-circle-outline',
}: ErrorNoticeProps): ReactNode {
  useAnnouncement(`${title}\n${message}`);
  return <Notice tone={tone} icon={icon} title={title} message={message} />;
}

import type { Invitation } from '@standfast/domain';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Toast from 'react-native-toast-message';
import { useSession } from '../contexts/SessionContext';
import { getInviteCode } from '../services/people/invitations';
import { formatEmailUrl, formatSmsUrl } from '../services/people/message-urls';

type InviteChannel = 'email' | 'sms';

interface InviteMessage {
  code: string;
  /** Opens the phone's mail or SMS app with the invite filled in. */
  composeMessage: (channel: InviteChannel) => void;
}

export function useInviteMessage(invitation: Invitation): InviteMessage {
  const { t } = useTranslation();
  const { openUrl } = useSession().device;
  const { user, inviteUrl } = invitation;
  const code = getInviteCode(invitation);

  function composeMessage(channel: InviteChannel): void {
    const subject = t('userInvite.message.subject');
    const body = t('userInvite.message.body', {
      name: user.displayName,
      inviteUrl,
      code,
    });
    const url =
      channel === 'email'
        ? formatEmailUrl({ address: user.email ?? '', subject, body })
        : formatSmsUrl({ phone: user.phone, body }, Platform.OS);
    openUrl(url).catch(() =>
      Toast.show({
        type: 'error',
        text1: t(`userInvite.noApp.${channel}`),
        text2: t('userInvite.noApp.message'),
      }),
    );
  }

  return { code, composeMessage };
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import MailCheck from 'lucide-react-native/icons/mail-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '@/components/ui/Icon';
import {Text} from '@/components/ui/Text';
import type {Schemas} from '@/shared/api/types';
import {useAnnouncement} from '@/shared/lib/useAnnouncement';
import {Illustration} from '@/shared/ui/Illustration';
import {RowGroup, Section} from '@/shared/ui/Section';

/** In display order: what needs the admin's attention comes first. */
const outcomeGroups = [
  {outcome: 'invalid_email', icon: CircleAlert, color: 'danger'},
  {outcome: 'already_member', icon: UserCheck, color: 'muted'},
  {outcome: 'already_invited', icon: Clock, color: 'muted'},
  {outcome: 'invited', icon: MailCheck, color: 'success'},
] as const;

export function InvitationResults({
  results,
}: {
  results: Schemas['InvitationResult'][];
}): ReactElement {
  const {t} = useTranslation('organizationSettings');
  const sentCount = results.filter(({outcome}) => outcome === 'invited').length;
  const summary = t('invite.sent', {count: sentCount});
  useAnnouncement(summary);

  return (
    <>
      <View className="items-center gap-1">
        <Illustration icon={sentCount > 0 ? MailCheck : CircleAlert} />
        <Text role="heading" variant="heading" className="text-center">
          {summary}
        </Text>
        {sentCount > 0 && (
          <Text className="text-center text-muted">{t('invite.sentHint')}</Text>
        )}
      </View>
      {outcomeGroups.map(({outcome, icon, color}) => {
        const group = results.filter(result => result.outcome === outcome);
        const title = t(`invite.outcomes.${outcome}`);
        return (
          group.length > 0 && (
            <Section key={outcome} title={`${title} · ${group.length}`}>
              <RowGroup>
                {group.map(({email}) => (
                  <View
                    key={email}
                    accessible
                    role="group"
                    aria-label={`${email}: ${title}`}
                    className="flex-row items-center gap-3 px-4 py-3">
                    <Icon icon={icon} color={color} />
                    <Text className="flex-1">{email}</Text>
                  </View>
                ))}
              </RowGroup>
            </Section>
          )
        );
      })}
    </>
  );
}

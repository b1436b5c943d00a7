import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Globe from 'lucide-react-native/icons/globe';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FormTextField} from '@/shared/ui/FormTextField';
import {ChoiceRow, ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {RowGroup, Section} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/Sheet';

import {getTimeZoneCity} from '../model/timeZones';
import {useUnlockPolicyForm} from '../model/useUnlockPolicyForm';
import {SaveFooter} from './SaveFooter';
import {TimeZonePicker} from './TimeZonePicker';

const policyOptions = [
  {policy: 'unlimited', icon: InfinityIcon},
  {policy: 'quota', icon: CalendarRange},
] as const;

export function UnlockPolicyScreen(): ReactElement {
  const {t} = useTranslation('organizationSettings');
  const form = useUnlockPolicyForm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Screen title={t('policy.title')} footer={<SaveFooter form={form} />}>
      <Section title={t('policy.section')} footer={t('policy.explanation')}>
        <View role="radiogroup" aria-label={t('policy.title')}>
          <RowGroup>
            {policyOptions.map(({policy, icon}) => (
              <ChoiceRow
                key={policy}
                icon={icon}
                tone={policy === form.unlockPolicy ? 'brand' : 'neutral'}
                title={t(`policy.${policy}`)}
                subtitle={t(`policy.${policy}Hint`)}
                isSelected={policy === form.unlockPolicy}
                onPress={() => form.setUnlockPolicy(policy)}
              />
            ))}
          </RowGroup>
        </View>
      </Section>
      {form.unlockPolicy === 'quota' && (
        <FormTextField
          control={form.control}
          name="monthlyQuota"
          label={t('policy.quotaLabel')}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      <Section title={t('policy.month')} footer={t('timeZone.explanation')}>
        <RowGroup>
          <ListRow
            icon={Globe}
            title={t('timeZone.title')}
            subtitle={getTimeZoneCity(form.timeZone)}
            onPress={() => setIsPickerOpen(true)}
          />
        </RowGroup>
      </Section>
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('timeZone.title')}>
        <TimeZonePicker
          value={form.timeZone}
          onChange={name => {
            form.setTimeZone(name);
            setIsPickerOpen(false);
          }}
        />
      </Sheet>
    </Screen>
  );
}

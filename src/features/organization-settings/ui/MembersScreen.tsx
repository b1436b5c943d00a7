import {useNavigation} from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {SegmentedControl} from '@/components/ui/SegmentedControl';
import {limits} from '@/shared/api/generated/limits';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';
import {Sheet} from '@/shared/ui/Sheet';

import {MEMBER_FILTERS, useMemberList} from '../model/useMemberList';
import {MemberActions} from './MemberActions';
import {MemberListView} from './MemberListView';

export function MembersScreen(): ReactElement {
  const {t} = useTranslation('organizationSettings');
  const navigation = useNavigation();
  const list = useMemberList();
  const {selectedMember} = list;
  const closeSheet = (): void => list.selectMember(null);

  return (
    <Screen
      title={t('members.title')}
      layout="list"
      footer={
        <Button
          icon={UserPlus}
          label={t('invite.title')}
          onPress={() => navigation.navigate('InviteMembers')}
        />
      }>
      <View className="gap-2 p-4 pb-3">
        <SearchField
          label={t('members.search')}
          autoCapitalize="none"
          maxLength={limits.NewMember.email.maxLength}
          value={list.searchText}
          onChangeText={list.setSearchText}
        />
        {list.filter && (
          <SegmentedControl
            label={t('members.filter')}
            options={MEMBER_FILTERS.map(value => ({
              value,
              label: t(`members.filters.${value}`),
            }))}
            value={list.filter}
            onChange={list.setFilter}
          />
        )}
      </View>
      <MemberListView list={list} />
      <Sheet
        isOpen={selectedMember !== null}
        onClose={closeSheet}
        title={selectedMember?.displayName ?? selectedMember?.email ?? ''}>
        {selectedMember && (
          <MemberActions member={selectedMember} onDone={closeSheet} />
        )}
      </Sheet>
    </Screen>
  );
}

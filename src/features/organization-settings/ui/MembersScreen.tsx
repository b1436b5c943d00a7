import {useNavigation} from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/ui/Button';
import {limits} from '@/shared/api/generated/limits';
import type {Schemas} from '@/shared/api/types';
import {Screen} from '@/shared/ui/Screen';
import {SearchField} from '@/shared/ui/SearchField';
import {Sheet} from '@/shared/ui/Sheet';

import {useMemberList} from '../model/useMemberList';
import {MemberActions} from './MemberActions';
import {MemberListView} from './MemberListView';

export function MembersScreen(): ReactElement {
  const {t} = useTranslation('organizationSettings');
  const navigation = useNavigation();
  const list = useMemberList();
  const [selected, setSelected] = useState<Schemas['Member'] | null>(null);
  const closeSheet = (): void => setSelected(null);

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
      <View className="p-4 pb-3">
        <SearchField
          label={t('members.search')}
          autoCapitalize="none"
          maxLength={limits.NewMember.email.maxLength}
          value={list.searchText}
          onChangeText={list.setSearchText}
        />
      </View>
      <MemberListView list={list} onSelect={setSelected} />
      <Sheet
        isOpen={selected !== null}
        onClose={closeSheet}
        title={selected?.displayName ?? selected?.email ?? ''}>
        {selected && <MemberActions member={selected} onDone={closeSheet} />}
      </Sheet>
    </Screen>
  );
}

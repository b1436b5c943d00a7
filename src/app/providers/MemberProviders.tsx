import {useQueryClient} from '@tanstack/react-query';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import {
  BuildingCacheContext,
  createBuildingCache,
} from '@/entities/building/model/buildingCache';
import {
  createPhotoFiles,
  PhotoFilesContext,
} from '@/entities/photo/model/photoFiles';
import {photoQueryKey} from '@/entities/photo/api/usePhotoUri';
import {hasRole} from '@/entities/session/model/roles';
import {
  MemberContext,
  selectMember,
  useSessionStore,
  type Member,
} from '@/entities/session/model/useSession';
import {useAdapters} from '@/shared/adapters/AdaptersContext';
import {useApi} from '@/shared/api/client';
import {useDevice} from '@/shared/storage/device';
import {PartitionContext} from '@/shared/storage/partitions';

import {MemberServices} from './MemberServices';

interface MemberProvidersProps {
  member: Member;
  children: ReactNode;
}

/** Provides the device data of one user in one organization. */
export function MemberProviders({
  member,
  children,
}: MemberProvidersProps): ReactElement {
  const {files} = useAdapters();
  const {clock, partitions} = useDevice();
  const api = useApi();
  const queryClient = useQueryClient();
  const sessionStore = useSessionStore();

  const [{partition, photoFiles, buildingCache}] = useState(() => {
    const openedPartition = partitions.open(
      member.user.id,
      member.organization.id,
    );
    const createdPhotoFiles = createPhotoFiles(
      api,
      files,
      openedPartition.cache,
    );
    return {
      partition: openedPartition,
      photoFiles: createdPhotoFiles,
      buildingCache: createBuildingCache({
        cache: openedPartition.cache,
        photoFiles: createdPhotoFiles,
        clock,
        canReadWithoutUnlock: () =>
          hasRole(
            selectMember(sessionStore.getState())?.role ?? 'courier',
            'contributor',
          ),
      }),
    };
  });

  const previousRole = useRef(member.role);
  const applyRole = useEffectEvent(async () => {
    const hasRoleChanged = previousRole.current !== member.role;
    previousRole.current = member.role;
    await buildingCache.prune(member.organization.logoPhotoId);
    if (hasRoleChanged) {
      queryClient.removeQueries({queryKey: photoQueryKey, type: 'inactive'});
      queryClient.invalidateQueries();
    }
  });

  useEffect(() => {
    applyRole();
  }, [member.role]);

  return (
    <MemberContext value={member}>
      <PartitionContext value={partition}>
        <PhotoFilesContext value={photoFiles}>
          <BuildingCacheContext value={buildingCache}>
            <MemberServices>{children}</MemberServices>
          </BuildingCacheContext>
        </PhotoFilesContext>
      </PartitionContext>
    </MemberContext>
  );
}

import type {ReactElement} from 'react';

import {useAccountQuery} from '@/entities/session/api/useAccountQuery';
import {ErrorState} from '@/shared/ui/ErrorState';
import {SkeletonRows} from '@/shared/ui/SkeletonRows';

import {EntryLayout} from './EntryLayout';
import {SignOutButton} from './SignOutButton';

/** Shown when the keychain has a token but the stored account is missing. */
export function AccountLoadingScreen(): ReactElement {
  const {error, refetch} = useAccountQuery();
  return (
    <EntryLayout>
      {error ? (
        <>
          <ErrorState error={error} onRetry={refetch} />
          <SignOutButton />
        </>
      ) : (
        <SkeletonRows rowCount={2} />
      )}
    </EntryLayout>
  );
}

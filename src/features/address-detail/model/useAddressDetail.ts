import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import {useUnlockBuilding} from '@/entities/building/api/buildingQueries';
import {getDoors} from '@/entities/building/model/directions';
import type {Directions, Marker} from '@/entities/building/model/types';
import {findDoor} from '@/entities/building/model/unitRanges';
import {useAddRecentAddress} from '@/entities/building/model/useRecentAddresses';
import type {RootScreenProps} from '@/shared/navigation/routes';

import {useStoredHandoff} from './driveHandoff';
import {getDestination} from './getDestination';
import {useAddressData, type AddressData} from './useAddressData';
import {useDrive, type Drive} from './useDrive';

type Props = RootScreenProps<'AddressDetail'>;

export interface AddressDetail extends AddressData {
  directions: Directions | null;
  doors: Marker[];
  doorId: string | null;
  selectDoor: (doorId: string) => void;
  unlock: () => void;
  isUnlocking: boolean;
  unlockError: Error | null;
  /** Unlocks first, and asks for the door first, where either is needed. */
  startGuidance: () => void;
  doorPrompt: {
    isOpen: boolean;
    close: () => void;
    choose: (doorId: string) => void;
  };
  drive: Drive;
  isBackFromDrive: boolean;
  endDrive: () => void;
}

export function useAddressDetail(): AddressDetail {
  const navigation = useNavigation<Props['navigation']>();
  const {params} = useRoute<Props['route']>();
  const data = useAddressData(params.address);
  const {address, source} = data;
  const unlockMutation = useUnlockBuilding();
  const addRecentAddress = useAddRecentAddress();
  const storedHandoff = useStoredHandoff();
  const [isDoorPromptOpen, setIsDoorPromptOpen] = useState(false);

  function getDoorId(someDirections: Directions): string | null {
    const chosenDoor = getDoors(someDirections).find(
      door => door.id === params.doorId,
    );
    return (
      (chosenDoor ?? findDoor(someDirections, address.unitNumber))?.id ?? null
    );
  }

  const directions = source?.directions ?? null;
  const doorId = directions && getDoorId(directions);
  const drive = useDrive(getDestination(address, directions, doorId), {
    address,
    doorId,
    stop: params.stop,
  });

  function selectDoor(chosenDoorId: string): void {
    navigation.setParams({doorId: chosenDoorId});
    // Each return to the foreground restores the handoff, door included.
    const handoff = storedHandoff.read();
    if (handoff) {
      storedHandoff.tryWrite({
        ...handoff,
        params: {...handoff.params, doorId: chosenDoorId},
      });
    }
  }

  function endDrive(): void {
    storedHandoff.remove();
    navigation.setParams({isBackFromDrive: false});
  }

  function openGuidance(chosenDoorId: string | null): void {
    const buildingId = address.directionsBuildingId;
    setIsDoorPromptOpen(chosenDoorId === null);
    if (buildingId && chosenDoorId) {
      navigation.setParams({doorId: chosenDoorId, isBackFromDrive: false});
      navigation.navigate('Guidance', {
        buildingId,
        address,
        doorId: chosenDoorId,
        stop: params.stop,
      });
    }
  }

  function unlock(onUnlocked?: (unlockedDirections: Directions) => void): void {
    if (address.directionsBuildingId) {
      unlockMutation.mutate(address.directionsBuildingId, {
        onSuccess: building =>
          building.directions && onUnlocked?.(building.directions),
      });
    }
  }

  useEffect(() => addRecentAddress(address), [addRecentAddress, address]);

  // Leaving the address ends its drive, so the next foreground does not reopen it.
  const forgetDrive = useEffectEvent(storedHandoff.remove);
  useEffect(() => {
    const unsubscribers = [
      navigation.addListener('blur', () => forgetDrive()),
      navigation.addListener('beforeRemove', () => forgetDrive()),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [navigation]);

  return {
    ...data,
    directions,
    doors: directions ? getDoors(directions) : [],
    doorId,
    selectDoor,
    unlock: () => unlock(),
    isUnlocking: unlockMutation.isPending,
    unlockError: unlockMutation.error,
    startGuidance: () =>
      directions
        ? openGuidance(doorId)
        : unlock(unlocked => openGuidance(getDoorId(unlocked))),
    doorPrompt: {
      isOpen: isDoorPromptOpen,
      close: () => setIsDoorPromptOpen(false),
      choose: openGuidance,
    },
    drive,
    isBackFromDrive: params.isBackFromDrive ?? false,
    endDrive,
  };
}

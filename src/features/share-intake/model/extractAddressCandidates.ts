import {findAddresses} from './extraction/findAddresses';
import {isSameAddress} from './extraction/isSameAddress';
import {LINK_PATTERN, readMapLink} from './extraction/readMapLink';

export const MAX_CANDIDATE_COUNT = 10;

export interface AddressCandidates {
  candidates: string[];
  /** True when the text holds more than MAX_CANDIDATE_COUNT distinct addresses. */
  hasMore: boolean;
}

function listAddresses(text: string): string[] {
  // LINK_PATTERN has one capture group, so odd indexes hold the links.
  return text
    .split(LINK_PATTERN)
    .flatMap((section, index) =>
      index % 2 === 1 ? readMapLink(section) : findAddresses(section),
    );
}

/** Finds distinct addresses and map-link destinations, in order of appearance. */
export function findAddressCandidates(text: string): AddressCandidates {
  const candidates: string[] = [];
  for (const address of listAddresses(text)) {
    const duplicate = candidates.find(other => isSameAddress(other, address));
    if (duplicate === undefined) {
      if (candidates.length === MAX_CANDIDATE_COUNT) {
        return {candidates, hasMore: true};
      }
      candidates.push(address);
    } else if (address.length > duplicate.length) {
      candidates[candidates.indexOf(duplicate)] = address;
    }
  }
  return {candidates, hasMore: false};
}

/** Returns at most MAX_CANDIDATE_COUNT addresses found in `text`. */
export function extractAddressCandidates(text: string): string[] {
  return findAddressCandidates(text).candidates;
}

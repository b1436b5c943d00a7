import pLimit, {type Limit} from 'p-limit';

import type {ApiClient} from '@/shared/api/client';

/**
 * Android runs at most 5 requests to one host and queues the others, so more
 * parallel uploads would block reads and stop updates.
 */
const MAX_PARALLEL_UPLOADS = 2;

const limitsByClient = new WeakMap<ApiClient, Limit>();

/** Runs `upload` once fewer than `MAX_PARALLEL_UPLOADS` of `api` are running. */
export function runUpload(
  api: ApiClient,
  upload: () => Promise<void>,
): Promise<void> {
  const limit = limitsByClient.get(api) ?? pLimit(MAX_PARALLEL_UPLOADS);
  limitsByClient.set(api, limit);
  return limit(upload);
}

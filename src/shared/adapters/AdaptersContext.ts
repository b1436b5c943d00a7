import {createRequiredContext} from '../lib/createRequiredContext';
import type {Adapters} from './types';

export const [AdaptersContext, useAdapters] =
  createRequiredContext<Adapters>('AdaptersContext');

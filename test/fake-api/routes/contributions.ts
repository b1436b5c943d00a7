import type {Router} from '../router';

export function addContributionRoutes(_router: Router): void {}

import type {Router} from '../router';

export function addOrganizationRoutes(_router: Router): void {}

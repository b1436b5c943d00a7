import type {Router} from '../router';

export function addStopListRoutes(_router: Router): void {}

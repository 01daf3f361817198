import type { Feature } from '../../http/host';

export const intakeRoutes: Feature = () => {};

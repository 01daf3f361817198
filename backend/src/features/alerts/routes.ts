import type { Feature } from '../../http/host';

export const alertsRoutes: Feature = () => {};

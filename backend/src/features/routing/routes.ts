import type { Feature } from '../../http/host';

export const routingRoutes: Feature = () => {};

import type { Feature } from '../../http/host';

export const trackingRoutes: Feature = () => {};

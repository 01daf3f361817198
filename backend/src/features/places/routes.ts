import type { Feature } from '../../http/host';

export const placesRoutes: Feature = () => {};

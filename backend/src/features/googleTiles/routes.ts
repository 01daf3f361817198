import type { Feature } from '../../http/host';

export const googleTilesRoutes: Feature = () => {};

import type { Feature } from '../../http/host';

export const demandRoutes: Feature = () => {};

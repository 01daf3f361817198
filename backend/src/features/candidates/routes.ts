import type { Feature } from '../../http/host';

export const candidatesRoutes: Feature = () => {};

import type { Feature } from '../../http/host';

export const receiptsRoutes: Feature = () => {};

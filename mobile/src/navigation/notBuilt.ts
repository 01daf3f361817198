import { Loading } from '../ui/Loading';

export const notBuilt = async () => Loading;

export { Sheet as PhoneSheet } from './Sheet';

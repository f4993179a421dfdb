export { RisingSheet as PhoneSheet } from './RisingSheet';

// sonner-native's docs advise the original for browsers. It also needs no animation library.
export { toast } from 'sonner';

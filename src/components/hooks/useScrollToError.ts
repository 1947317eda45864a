export { useScrollToError } from '../fields/useScrollToError';

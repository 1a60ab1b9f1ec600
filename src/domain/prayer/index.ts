export { getTimes } from './getTimes';

export { announceEndingsJob as mailNoticesJob } from './announce';

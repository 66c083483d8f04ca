import workerpool from 'workerpool';
import { pageTasks } from './tasks';

workerpool.worker(pageTasks);

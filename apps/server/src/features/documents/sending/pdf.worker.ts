import { rebuildState } from '@esign/pades';
import workerpool from 'workerpool';
import { prepareUpload } from './prepare-upload';

workerpool.worker({ prepareUpload, rebuildState });

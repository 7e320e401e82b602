import { Platform } from 'react-native';
import { SAMPLE_NAMES } from './samples/sampleLogs';

const parameters = new URLSearchParams(Platform.OS === 'web' ? window.location.search : '');

/** Options from the browser's address, such as `/?sample=typicalYear&devMenu=hidden`. */
export const LAUNCH_OPTIONS = {
  sampleName: SAMPLE_NAMES.find((name) => name === parameters.get('sample')),
  isDevMenuHidden: parameters.get('devMenu') === 'hidden',
};

export { redirectSystemPath } from '../live-timer/redirectSystemPath';

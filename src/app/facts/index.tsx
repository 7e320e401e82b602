export { default } from './[topic]';

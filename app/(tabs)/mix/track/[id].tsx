export { default } from '../../library/track/[id]';

export { default } from '../../library/session/[id]';

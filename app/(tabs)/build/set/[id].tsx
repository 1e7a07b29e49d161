export { default } from '../../library/set/[id]';

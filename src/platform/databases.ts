export { sqliteFiles as databases } from './sqliteFiles';

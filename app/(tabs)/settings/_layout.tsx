export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';
export {
  TabStack as default,
  TAB_STACK_SETTINGS as unstable_settings,
} from '@/components/shell/TabStack';

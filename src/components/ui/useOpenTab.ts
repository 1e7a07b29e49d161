import { useNavigationContainerRef } from 'expo-router';

/**
 * Shows a tab's first screen, whatever lay over it. The router has no call for this:
 * `dismissTo` cannot change tabs, and `navigate` would stack a second first screen.
 */
export function useOpenTab(): (tab: 'library' | 'mix' | 'build', params?: object) => void {
  const root = useNavigationContainerRef();
  return (tab, params) =>
    root.dispatch({
      type: 'NAVIGATE',
      payload: {
        name: '(tabs)',
        pop: true,
        params: { screen: tab, params: { screen: 'index', pop: true, params } },
      },
    });
}

/**
 * Gives a ref for a control that should take a keyboard's focus when
 * `takesFocus` turns true. On a phone the system keeps the focus in order.
 * @type {(takesFocus: boolean | undefined) => import('react').Ref<any>}
 */
export const useKeyboardFocus = () => null;

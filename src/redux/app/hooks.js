import { useDispatch, useSelector } from 'react-redux';

/** @type {() => import('./store').Dispatch} */
export const useAppDispatch = useDispatch;

/** @type {import('react-redux').TypedUseSelectorHook<import('./store').RootState>} */
export const useAppSelector = useSelector;

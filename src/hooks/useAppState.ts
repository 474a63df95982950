import { useStore } from 'zustand';
import { store, type AppState } from '../store/state';

/** `select` must give the same object for as long as nothing in it has changed. */
export const useAppState = <Selected>(select: (state: AppState) => Selected) =>
  useStore(store, select);

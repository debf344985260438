import { useDispatch, useSelector } from 'react-redux';
import type { StoredSession } from '../platform/tokenStorage';
import type { AppDispatch, AppState } from '.';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export function useSession(): StoredSession | null {
  return useAppSelector(state => state.session.current);
}

import { useDispatch, useSelector } from 'react-redux';
import type { QueueRootState, QueueStore } from './types';

export const useQueueDispatch = useDispatch.withTypes<QueueStore['dispatch']>();
export const useQueueSelector = useSelector.withTypes<QueueRootState>();

import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sendCaptureEvent, type KioskDispatch, type KioskState } from '../redux';
import type { Services } from '../services';
import type { CaptureEvent, CaptureState } from '../services/capture';
import type { OutboxRecord } from '../services/outbox';

export const ServicesContext = createContext<Services | null>(null);

export const useKioskDispatch = useDispatch.withTypes<KioskDispatch>();
export const useKioskSelector = useSelector.withTypes<KioskState>();

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useCaptureState<Value>(selectValue: (state: CaptureState) => Value): Value {
  return useKioskSelector(state => selectValue(state.capture));
}

export function useSendCaptureEvent(): (event: CaptureEvent) => void {
  const dispatch = useKioskDispatch();
  return useCallback(event => dispatch(sendCaptureEvent(event)), [dispatch]);
}

/** Every outbox record, newest first. */
export function useOutboxRecords(): OutboxRecord[] {
  const { records } = useServices().outbox;
  return useSyncExternalStore(records.subscribe, records.getSnapshot);
}

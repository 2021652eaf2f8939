import { createAction, type Reducer } from '@reduxjs/toolkit';
import {
  INITIAL_CAPTURE_STATE,
  reduceCapture,
  type CaptureEvent,
  type CaptureState,
} from '../../services/capture';

export const captureEventOccurred = createAction<{ event: CaptureEvent; nowMs: number }>(
  'capture/eventOccurred',
);

export const captureReducer: Reducer<CaptureState> = (state = INITIAL_CAPTURE_STATE, action) =>
  captureEventOccurred.match(action)
    ? reduceCapture(state, action.payload.event, action.payload.nowMs)
    : state;

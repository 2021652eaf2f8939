import type { FrameAnalysis, RgbaImage } from '@lintel/vision';
import {
  getEventOutcome,
  type CaptureEvent,
  type CaptureOutcome,
  type Submission,
} from '../../services/capture';
import { getErrorMessage } from '../../services/logger';
import { OutboxFullError, type AttendanceEvent } from '../../services/outbox';
import { selectConfig } from '../selectors';
import { captureEventOccurred } from '../slices/capture-slice';
import { fakeFaceCounted } from '../slices/diagnostics-slice';
import type { KioskThunk } from '../store';

/** Feeds `event` to the capture rules at the present monotonic time. */
export function sendCaptureEvent(event: CaptureEvent): KioskThunk {
  return (dispatch, _getState, { adapters }) => {
    dispatch(captureEventOccurred({ event, nowMs: adapters.device.getMonotonicMs() }));
  };
}

function submitCapture(
  { fields, embedding }: Submission,
  crop: RgbaImage,
): KioskThunk<Promise<void>> {
  return async (dispatch, getState, { outbox, log }) => {
    const { id } = fields;
    const settle = (outcome: CaptureOutcome): void => {
      const settlement = { id, outcome, cooldownSec: selectConfig(getState()).cooldownSec };
      dispatch(sendCaptureEvent({ type: 'submission_settled', settlement }));
    };
    let event: AttendanceEvent;
    try {
      event = await outbox.enqueueEvent(fields, crop, embedding);
    } catch (error) {
      log('error', `Cannot store event ${id}: ${getErrorMessage(error)}`);
      return settle({ kind: error instanceof OutboxFullError ? 'outbox_full' : 'storage_failed' });
    }
    dispatch(sendCaptureEvent({ type: 'submission_stored', id }));
    settle(getEventOutcome(await outbox.deliverEvent(event)));
  };
}

/** Applies one frame's analysis, and stores and sends its capture if the rules accept it. */
export function handleFrameAnalysis(analysis: FrameAnalysis): KioskThunk {
  return (dispatch, getState, { adapters }) => {
    const { controlSequence, trackIds, face, outcome } = analysis;
    const { recognitionThreshold } = selectConfig(getState());
    const capture = outcome && {
      ...outcome,
      id: adapters.device.createUuid(),
      recognitionThreshold,
    };
    const report = { controlSequence, trackIds, face, capture };
    dispatch(sendCaptureEvent({ type: 'frame_analysed', report }));

    if (capture?.kind === 'fake') dispatch(fakeFaceCounted());
    if (capture?.kind !== 'live') return;
    const submission = getState().capture.submissions.find(
      ({ fields }) => fields.id === capture.id,
    );
    if (submission) void dispatch(submitCapture(submission, capture.crop));
  };
}

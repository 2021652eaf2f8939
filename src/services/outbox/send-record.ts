import { guestEditRequestSchema, reportRequestSchema } from '@lintel/contract';
import { ApiError, type AttendanceApi } from '../api';
import { getTimestamp } from '../time';
import { markAttemptFailed, markSent } from './delivery-policy';
import type { FaceDataStore } from './face-data-store';
import { applyAttendanceReply } from './recognition';
import type { RecordRepository } from './record-repository';
import type { AttendanceEvent, GuestEdit, OutboxRecord } from './records';

/** The status given to a record that lacks what its request needs. */
const UNPROCESSABLE_STATUS = 422;

export interface OutboxStorage {
  records: RecordRepository;
  faceData: FaceDataStore;
}

async function sendEvent(
  api: AttendanceApi,
  { faceData }: OutboxStorage,
  event: AttendanceEvent,
): Promise<AttendanceEvent> {
  if (event.faceImagePath === null) {
    throw new ApiError(UNPROCESSABLE_STATUS, 'The face data of this event has been deleted');
  }
  const { face, ...embeddingParts } = await faceData.load(event.faceImagePath);
  const request = {
    id: event.id,
    capturedAt: event.capturedAt,
    subjectType: event.subjectType,
    direction: event.direction,
    isSpecial: event.isSpecial,
    specialReason: event.specialReason,
    specialNote: event.specialNote,
    livenessScore: event.livenessScore,
    recognitionThreshold: event.recognitionThreshold,
    sentAt: getTimestamp(),
    ...embeddingParts,
  };
  return applyAttendanceReply(event, await api.sendAttendance(request, face));
}

async function sendGuestEdit(
  api: AttendanceApi,
  { records }: OutboxStorage,
  edit: GuestEdit,
): Promise<void> {
  const guestId = records.getEvent(edit.eventId)?.guestId;
  if (!guestId)
    throw new ApiError(UNPROCESSABLE_STATUS, 'The server named no guest for this event');
  await api.updateGuest(guestId, guestEditRequestSchema.parse(edit));
}

/** Makes one attempt and returns the record as that attempt leaves it. Never rejects. */
export async function sendRecord(
  api: AttendanceApi,
  storage: OutboxStorage,
  record: OutboxRecord,
): Promise<OutboxRecord> {
  try {
    if (record.kind === 'event') return markSent(await sendEvent(api, storage, record));
    if (record.kind === 'guest_edit') await sendGuestEdit(api, storage, record);
    else await api.sendReport(reportRequestSchema.parse(record));
    return markSent(record);
  } catch (error) {
    return markAttemptFailed(record, error);
  }
}

import {
  MATCH_CAPABILITY,
  RECOMMENDED_RECOGNITION_THRESHOLD,
  SCORE_SCALE_CAPABILITY,
  guestDetailsSchema,
  meetsThreshold,
  type AttendanceReply,
  type AttendanceRequest,
  type GuestDetails,
  type GuestEditRequest,
  type MatchReply,
  type MatchRequest,
  type PingReply,
  type ReportRequest,
  type ResolvedDirection,
  type SubjectType,
} from '@lintel/contract';
import {
  EMBEDDING_LENGTH,
  EMBEDDING_MODEL_ID,
  computeCosineSimilarity,
  computeMatchScore,
} from '@lintel/vision';
import { ApiError, type AttendanceApi } from '../../src/services/api';

interface Person {
  id: string;
  subjectType: SubjectType;
  embedding: number[];
  details: Partial<GuestDetails>;
  lastDirection: ResolvedDirection;
}

/**
 * An attendance server in memory. It matches with the real `computeMatchScore`, and in Auto simply
 * alternates each person's direction.
 */
export class FakeAttendanceServer implements AttendanceApi {
  /** Replaces the best match's score. */
  scriptedMatchScore: number | undefined;
  readonly people: Person[] = [];
  /** By event id, in order of arrival. */
  readonly events = new Map<string, { request: AttendanceRequest; reply: AttendanceReply }>();
  readonly guestEdits: GuestEditRequest[] = [];
  readonly reports: ReportRequest[] = [];

  enrollEmployee(fullName: string, embedding: number[]): void {
    this.addPerson('employee', embedding).details = { fullName };
  }

  async ping(): Promise<PingReply> {
    const capabilities = [MATCH_CAPABILITY, SCORE_SCALE_CAPABILITY];
    return { serverTime: new Date().toISOString(), capabilities };
  }

  async matchFace(request: MatchRequest): Promise<MatchReply> {
    return { matchScore: this.findBestMatch('employee', request).matchScore };
  }

  async sendAttendance(request: AttendanceRequest): Promise<AttendanceReply> {
    const event = this.events.get(request.id) ?? { request, reply: this.recordEvent(request) };
    this.events.set(request.id, event);
    return event.reply;
  }

  async updateGuest(guestId: string, request: GuestEditRequest): Promise<void> {
    const guest = this.people.find(
      ({ id, subjectType }) => id === guestId && subjectType === 'guest',
    );
    if (!guest) throw new ApiError(422, `guestId ${guestId} is unknown`);
    if (request.id && this.guestEdits.some(({ id }) => id === request.id)) return;
    this.guestEdits.push(request);
    Object.assign(guest.details, guestDetailsSchema.parse(request));
  }

  async sendReport(request: ReportRequest): Promise<void> {
    if (!this.events.has(request.eventId))
      throw new ApiError(422, `eventId ${request.eventId} is unknown`);
    if (!request.id || !this.reports.some(({ id }) => id === request.id))
      this.reports.push(request);
  }

  private addPerson(subjectType: SubjectType, embedding: number[]): Person {
    const id = `${subjectType}-${this.people.length + 1}`;
    const person: Person = { id, subjectType, embedding, details: {}, lastDirection: 'out' };
    this.people.push(person);
    return person;
  }

  private findBestMatch(
    subjectType: SubjectType,
    { embedding, embeddingModel = EMBEDDING_MODEL_ID }: MatchRequest,
  ): { person?: Person; matchScore: number } {
    if (embeddingModel !== EMBEDDING_MODEL_ID) {
      throw new ApiError(
        422,
        `embeddingModel must be ${EMBEDDING_MODEL_ID}, got ${embeddingModel}`,
      );
    }
    if (embedding.length !== EMBEDDING_LENGTH) {
      throw new ApiError(
        400,
        `embedding length must be ${EMBEDDING_LENGTH}, got ${embedding.length}`,
      );
    }
    const gallery = this.people.filter(person => person.subjectType === subjectType);
    const [best] = gallery
      .map(person => ({ person, similarity: computeCosineSimilarity(person.embedding, embedding) }))
      .sort((first, second) => second.similarity - first.similarity);
    if (!best) return { matchScore: 0 };
    const matchScore =
      this.scriptedMatchScore ?? computeMatchScore(best.similarity, gallery.length);
    return { person: best.person, matchScore };
  }

  private recordEvent(request: AttendanceRequest): AttendanceReply {
    const { subjectType, direction, recognitionThreshold, embedding } = request;
    const isGuest = subjectType === 'guest';
    const { person: bestPerson, matchScore } = this.findBestMatch(subjectType, request);
    const threshold = Math.max(
      recognitionThreshold,
      isGuest ? RECOMMENDED_RECOGNITION_THRESHOLD : 0,
    );
    const match = meetsThreshold(matchScore, threshold) ? bestPerson : undefined;
    const person = match ?? (isGuest ? this.addPerson('guest', embedding) : undefined);
    if (person) {
      const autoDirection = person.lastDirection === 'in' ? 'out' : 'in';
      person.lastDirection = direction === 'auto' ? autoDirection : direction;
    }
    return {
      serverEventId: `event-${this.events.size + 1}`,
      serverTime: new Date().toISOString(),
      matchScore,
      matchedPersonId: match?.id ?? null,
      matchedName: match?.details.fullName ?? null,
      resolvedDirection: person?.lastDirection ?? null,
      ...(isGuest && { guestId: person?.id, isNewGuest: !match }),
    };
  }
}

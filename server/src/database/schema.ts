import type {
  AttendanceReply,
  Direction,
  ReportType,
  ResolvedDirection,
  SpecialReason,
  SubjectType,
} from '@lintel/contract';
import type { ColumnType, Generated, GeneratedAlways, Kysely } from 'kysely';
import type { Flash } from '../office/flash';

export const DECISIONS = ['pending', 'approved', 'declined'] as const;
export const EVENT_STATUSES = ['counted', 'duplicate', 'unrecognised', 'declined', 'void'] as const;

export type Decision = (typeof DECISIONS)[number];
export type EventStatus = (typeof EVENT_STATUSES)[number];
export type CorrectionAction = 'assigned' | 'retimed' | 'voided' | 'restored' | 'dismissed';
export type ChangeAction = 'entered' | CorrectionAction | Decision;
export type ImportOutcome = 'added' | 'updated' | 'unchanged' | 'refused';
export type ReviewKind =
  | ReportType
  | 'ambiguous_match'
  | 'unmatched_offline'
  | 'unmatched_special'
  | 'suspect_clock'
  | 'first_overnight_shift'
  | 'guest_matches_employee';

type OptionalJson<Value> = ColumnType<Value | null, string | undefined, string | null>;

export interface KiosksTable {
  id: string;
  name: string;
  codeHash: Buffer;
  createdAt: Generated<Date>;
  lastSeenAt: Date | null;
  revokedAt: Date | null;
}

interface UsersTable {
  email: string;
  passwordHash: string;
  createdAt: Generated<Date>;
}

interface UserSessionsTable {
  tokenHash: Buffer;
  email: string;
  expiresAt: Date;
  flash: OptionalJson<Flash>;
}

/** Employees have a code and a name. Guests have the columns from `company` to `note`. */
export interface PeopleTable {
  id: Generated<string>;
  subjectType: SubjectType;
  code: string | null;
  name: string | null;
  searchText: Generated<string>;
  isActive: Generated<boolean>;
  consentDate: string | null;
  faceDataDeletedAt: Date | null;
  company: string | null;
  phone: string | null;
  hostEmployee: string | null;
  purpose: string | null;
  note: string | null;
  createdAt: Generated<Date>;
}

interface EnrollmentPhotosTable {
  id: Generated<string>;
  personId: string;
  /** SHA-256 of the uploaded file, by which a repeated upload is recognised. */
  sourceHash: Buffer;
  image: Buffer;
  embedding: Buffer;
  embeddingModel: string;
  createdAt: Generated<Date>;
}

interface TemplatesTable {
  personId: string;
  subjectType: SubjectType;
  /** Null is a tombstone: it tells every server process to drop the template. */
  embedding: Buffer | null;
  revision: Generated<number>;
}

interface GuestEditsTable {
  id: string;
  guestId: string;
  receivedAt: Generated<Date>;
}

interface ImportsTable {
  id: Generated<string>;
  fileName: string;
  rowCount: number;
  unusedPhotoNames: string[];
  isRunning: Generated<boolean>;
  updatedAt: Generated<Date>;
}

export interface ImportRowsTable {
  importId: string;
  rowNumber: number;
  code: string;
  name: string;
  outcome: ImportOutcome;
  problem: string | null;
}

export interface EventsTable {
  // The capture as it arrived. A manual entry has no kiosk and no scores.
  id: string;
  kioskId: string | null;
  capturedAt: Date;
  sentAt: Date | null;
  receivedAt: Generated<Date>;
  subjectType: SubjectType;
  direction: Direction;
  isSpecial: Generated<boolean>;
  specialReason: SpecialReason | null;
  specialNote: string | null;
  livenessScore: number | null;
  recognitionThreshold: number | null;
  matchScore: number | null;
  matchedPersonId: string | null;
  reply: OptionalJson<AttendanceReply>;

  // Changed in the back office. Each change adds to `version` and to `eventChanges`.
  personId: string | null;
  occurredAt: Date;
  isVoid: Generated<boolean>;
  decision: Decision | null;
  version: Generated<number>;

  // Derived by `updateTimeline`.
  resolvedDirection: ResolvedDirection | null;
  isDuplicate: Generated<boolean>;
  shiftId: string | null;
  endsOvernightShift: Generated<boolean>;
  /** The first event of a shift that lacks its check-in or its check-out. */
  isUnpaired: Generated<boolean>;
  status: GeneratedAlways<EventStatus>;
}

interface EventFacesTable {
  eventId: string;
  image: Buffer;
  embedding: Buffer;
  createdAt: Generated<Date>;
}

interface EventChangesTable {
  id: GeneratedAlways<number>;
  eventId: string;
  action: ChangeAction;
  comment: string | null;
  previousPersonId: string | null;
  personId: string | null;
  previousOccurredAt: Date;
  occurredAt: Date;
  userEmail: string;
  createdAt: Generated<Date>;
}

export interface ReviewItemsTable {
  id: Generated<string>;
  eventId: string;
  kind: ReviewKind;
  note: Generated<string>;
  /** The employees whom the capture resembles. */
  candidateIds: Generated<string[]>;
  createdAt: Generated<Date>;
  resolution: CorrectionAction | null;
  resolvedBy: string | null;
  resolvedAt: Date | null;
}

export interface Tables {
  serverSettings: { name: string; value: string };
  kiosks: KiosksTable;
  users: UsersTable;
  userSessions: UserSessionsTable;
  people: PeopleTable;
  enrollmentPhotos: EnrollmentPhotosTable;
  templates: TemplatesTable;
  guestEdits: GuestEditsTable;
  imports: ImportsTable;
  importRows: ImportRowsTable;
  events: EventsTable;
  eventFaces: EventFacesTable;
  eventChanges: EventChangesTable;
  reviewItems: ReviewItemsTable;
}

export type Database = Kysely<Tables>;

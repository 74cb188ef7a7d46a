import type {
  ApiErrorCode,
  ContextEntry,
  CustomLabValue,
  Draw,
  ProfileChanges,
  RangeOverride,
} from '@venula/domain';

export type ResourceRecord =
  | { resource: 'draw'; record: Draw }
  | { resource: 'contextEntry'; record: ContextEntry }
  | { resource: 'customValue'; record: CustomLabValue }
  | { resource: 'override'; record: RangeOverride };

/** `record` is the record as the user saved it, or as it was when the user deleted it. */
export type RecordEdit = ResourceRecord & { action: 'create' | 'update' | 'delete' };

export interface ProfileEdit {
  resource: 'profile';
  action: 'update';
  changes: ProfileChanges;
  editedAt: string;
}

export type Edit = RecordEdit | ProfileEdit;

/** A request that waits in the queue. Its `id` is the revision that it creates. */
export interface PendingMutation {
  id: string;
  method: 'POST' | 'PUT' | 'DELETE';
  path: string;
  body: object;
  /** What reads show until the server has answered. */
  edit: Edit;
}

/** An edit that the server did not apply. It is kept until the user dismisses it. */
export type RejectedEdit = Edit & { id: string; code: ApiErrorCode };

import * as z from 'zod';
import type { DelayInput } from './status';

export const AUDIT_PAGE_SIZE = 50;

export type RecordName = 'hazard' | 'speedCheck' | 'notice';

export type AuditAction =
  | `${RecordName}.${'create' | 'update' | 'delete'}`
  | `status.${'set' | 'confirm' | 'clear'}`
  | `report.${'reviewed' | 'rejected'}`
  | `segment.${'create' | 'update' | 'activate' | 'deactivate' | 'import'}`
  | `webcam.${'hide' | 'show'}`;

export interface AuditDetails {
  /** The name of the changed record, if there is exactly one. */
  subject?: string;
  /** The number of changed records. */
  count?: number;
  delay?: DelayInput;
}

export interface AuditEntry {
  id: number;
  createdAt: string;
  editorName: string;
  action: AuditAction;
  details: AuditDetails;
}

/** Query of `GET /admin/audit`. */
export const auditQuerySchema = z.object({
  beforeId: z.coerce
    .number('must be a positive integer')
    .int()
    .positive()
    .default(Number.MAX_SAFE_INTEGER),
});

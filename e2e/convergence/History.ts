import type { Schemas } from '../../src/api/types';
import type { Drive, DriveFields } from '../../src/models/drive';
import type { DriveWriteObserver } from './FaultyNetwork';

const PRIVACY_FIELDS = ['audience', 'showRouteEnds'] as const;
const VALUES_FROM_NARROWEST: unknown[] = ['private', false, 'followers', true, 'everyone'];

type FieldName = keyof DriveFields;

interface Edit {
  phoneName: string;
  fieldName: FieldName;
  value: unknown;
  /** The drive as the user saw it. */
  seenDrive: Drive;
}

interface AppliedWrite {
  phoneName: string;
  /** The edits whose values the request carried. */
  edits: Edit[];
  storedDrive: Schemas['Drive'];
}

export function isWider(value: unknown, otherValue: unknown): boolean {
  return VALUES_FROM_NARROWEST.indexOf(value) > VALUES_FROM_NARROWEST.indexOf(otherValue);
}

/** What the users did and what the server applied, recorded independently of the sync code. */
export class History {
  readonly createdDriveIds = new Set<string>();
  readonly deletedIds = new Set<string>();
  private readonly edits: Edit[] = [];
  private readonly writes: AppliedWrite[] = [];

  recordEdit(phoneName: string, seenDrive: Drive, changes: Partial<DriveFields>): void {
    for (const [fieldName, value] of Object.entries(changes) as [FieldName, unknown][]) {
      if (value !== seenDrive[fieldName])
        this.edits.push({ phoneName, fieldName, value, seenDrive });
    }
  }

  createWriteObserver(phoneName: string): DriveWriteObserver {
    return (driveId, body) => {
      const edits = PRIVACY_FIELDS.flatMap((fieldName) =>
        this.listEdits(driveId, fieldName)
          .filter((edit) => edit.phoneName === phoneName && edit.value === body[fieldName])
          .slice(-1),
      );
      return (storedDrive) => this.writes.push({ phoneName, edits, storedDrive });
    };
  }

  /** The last value that each phone chose for the field. */
  listLastChoices(driveId: string, fieldName: FieldName): unknown[] {
    const edits = this.listEdits(driveId, fieldName);
    return [...new Map(edits.map(({ phoneName, value }) => [phoneName, value])).values()];
  }

  /**
   * Finds writes that made a drive more public although the user had seen neither the other
   * phone's narrowing nor the value that it left.
   */
  findStaleWidenings(): string[] {
    const findings = [];
    for (const driveId of this.createdDriveIds) {
      const writes = this.writes
        .filter(({ storedDrive }) => storedDrive.id === driveId)
        .sort((first, second) => first.storedDrive.revision - second.storedDrive.revision);
      for (const fieldName of PRIVACY_FIELDS) {
        let narrowing: AppliedWrite | null = null;
        for (const [index, write] of writes.slice(1).entries()) {
          const previousValue = writes[index].storedDrive[fieldName];
          const value = write.storedDrive[fieldName];
          if (isWider(previousValue, value)) narrowing = write;
          if (!isWider(value, previousValue)) continue;

          const seenDrive = write.edits.find((edit) => edit.fieldName === fieldName)?.seenDrive;
          const isNarrowingUnseen =
            narrowing !== null &&
            narrowing.phoneName !== write.phoneName &&
            narrowing.storedDrive.revision > (seenDrive?.revision ?? 0);
          if (!seenDrive || (isNarrowingUnseen && seenDrive[fieldName] !== previousValue)) {
            findings.push(`${write.phoneName} changed ${fieldName} of ${driveId} to ${value}`);
          }
          narrowing = null;
        }
      }
    }
    return findings;
  }

  private listEdits(driveId: string, fieldName: FieldName): Edit[] {
    return this.edits.filter(
      (edit) => edit.seenDrive.id === driveId && edit.fieldName === fieldName,
    );
  }
}

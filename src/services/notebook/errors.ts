import type { LimitedEntity } from '@/domain/limits';
import type { Entity } from '@/domain/records';

/** The write would pass a free limit. Nothing was stored. */
export class LimitError extends Error {
  readonly entity: LimitedEntity;

  constructor(entity: LimitedEntity) {
    super(`The free ${entity} limit would be passed`);
    this.entity = entity;
  }
}

/** The record was deleted, perhaps on another device, before the write reached it. */
export class MissingRecordError extends Error {
  constructor(entity: Entity, id: string) {
    super(`No ${entity} ${id}`);
  }
}

/** The user cancelled a long write. Nothing was stored. */
export class CancelledError extends Error {}

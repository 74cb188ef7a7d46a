import type { FastifyReply } from 'fastify';
import type { Database } from '../database/database.ts';
import type { AccountScope } from './accountTransaction.ts';
import { writeRevision, type RevisedRecord, type RevisionWrite } from './writeRevision.ts';

interface RecordWrite extends Omit<RevisionWrite<RevisedRecord>, 'findRecord'> {
  id: string;
}

/**
 * Returns the function that the POST, PUT and DELETE routes of one resource call. It applies a write
 * for the signed-in user with `writeRevision`, and replies with the record that is then stored.
 */
export function createRecordWriter(
  database: Database,
  findRecord: (scope: AccountScope, id: string) => Promise<RevisedRecord | undefined>,
): (reply: FastifyReply, write: RecordWrite) => Promise<FastifyReply> {
  return async (reply, { id, revision, applyChange }) => {
    const { isCreated, record } = await writeRevision(
      { database, userId: reply.request.userId },
      { revision, findRecord: (scope) => findRecord(scope, id), applyChange },
    );
    if (record === undefined) return reply.code(204).send();
    return reply.code(isCreated ? 201 : 200).send(record);
  };
}

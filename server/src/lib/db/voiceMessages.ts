import type { VoiceUpload } from '@staulotse/core/schemas/report';
import sql from 'sql-template-tag';
import { runQuery, type QueryFunction } from './client';

const UPLOAD_COLUMNS = sql`key AS "voiceKey", duration_s AS "voiceDurationS"`;

interface VoiceFile {
  mediaType: string;
  content: Buffer<ArrayBuffer>;
}

export interface VoiceMessage extends VoiceFile {
  durationS: number;
}

/** Returns the voice message that is attached to the report. An upload alone does not count. */
export async function findVoiceMessage(reportId: string): Promise<VoiceFile | undefined> {
  const [voiceFile] = await runQuery<VoiceFile>(sql`
    SELECT media_type AS "mediaType", content
    FROM voice_messages JOIN jam_reports ON id = report_id AND voice_key = key
    WHERE report_id = ${reportId}`);
  return voiceFile;
}

export async function findVoiceUpload(
  reportId: string,
  runInTransaction: QueryFunction,
): Promise<VoiceUpload | undefined> {
  const [upload] = await runInTransaction<VoiceUpload>(
    sql`SELECT ${UPLOAD_COLUMNS} FROM voice_messages WHERE report_id = ${reportId}`,
  );
  return upload;
}

/**
 * Replaces the report's earlier upload but keeps its key. An attempt that timed out on the phone
 * can arrive after its retry, and must not invalidate the key that the retry returned.
 */
export async function upsertVoiceMessage(
  message: VoiceMessage & { reportId: string; uploadedAt: Date },
  runInTransaction: QueryFunction,
): Promise<VoiceUpload> {
  const [upload] = await runInTransaction<VoiceUpload>(sql`
    INSERT INTO voice_messages (report_id, key, media_type, duration_s, content, uploaded_at)
    VALUES (${message.reportId}, gen_random_uuid(), ${message.mediaType}, ${message.durationS},
      ${message.content}, ${message.uploadedAt})
    ON CONFLICT (report_id) DO UPDATE SET
      media_type = excluded.media_type, duration_s = excluded.duration_s,
      content = excluded.content, uploaded_at = excluded.uploaded_at
    RETURNING ${UPLOAD_COLUMNS}`);
  return upload;
}

/** Also detaches each deleted message from its report. */
export async function deleteVoiceMessagesUploadedBefore(cutoff: Date): Promise<void> {
  await runQuery(sql`
    WITH deleted AS (DELETE FROM voice_messages WHERE uploaded_at < ${cutoff} RETURNING report_id)
    UPDATE jam_reports SET voice_key = NULL, voice_duration_s = NULL
    FROM deleted WHERE id = report_id`);
}

import type { ProfilePatch, UserProfile } from '@staulotse/core/schemas/profile';
import sql from 'sql-template-tag';
import { ApiError } from '../errors';
import { runQuery, runTransaction, type QueryFunction } from './client';
import { reassignWarnings } from './warningLog';

const PROFILE_COLUMNS = sql`
  id, created_at AS "createdAt", lead_minutes AS "leadMinutes", notify_delays AS "notifyDelays",
  notify_speed_checks AS "notifySpeedChecks", drive_sound AS "driveSound",
  hazard_distance_m AS "hazardDistanceM", warnings_paused_until AS "warningsPausedUntil",
  skip_public_holidays AS "skipPublicHolidays", locale, push_endpoint AS "pushEndpoint"`;

function requireProfile([profile]: UserProfile[]): UserProfile {
  if (!profile) throw new ApiError('unauthorized', 'The user of this token has been deleted');
  return profile;
}

export async function insertUser(): Promise<string> {
  const [{ id }] = await runQuery<{ id: string }>(
    sql`INSERT INTO users DEFAULT VALUES RETURNING id`,
  );
  return id;
}

/** Throws a 401 error if the user has been deleted. */
export async function getProfile(userId: string): Promise<UserProfile> {
  return requireProfile(
    await runQuery(sql`SELECT ${PROFILE_COLUMNS} FROM users WHERE id = ${userId}`),
  );
}

/**
 * Serializes the writes of one user across processes until the transaction ends.
 * Throws a 401 error if the user has been deleted.
 */
export async function lockUser(
  userId: string,
  runInTransaction: QueryFunction,
): Promise<UserProfile> {
  return requireProfile(
    await runInTransaction(
      sql`SELECT ${PROFILE_COLUMNS} FROM users WHERE id = ${userId} FOR NO KEY UPDATE`,
    ),
  );
}

async function releasePushEndpoint(
  pushEndpoint: string,
  newUserId: string,
  runInTransaction: QueryFunction,
): Promise<void> {
  // Without the lock, two users who send one endpoint at once would violate its unique index.
  await runInTransaction(sql`SELECT pg_advisory_xact_lock(hashtextextended(${pushEndpoint}, 0))`);
  const [previousUser] = await runInTransaction<{ id: string }>(sql`
    UPDATE users SET push_endpoint = NULL
    WHERE push_endpoint = ${pushEndpoint} AND id <> ${newUserId} RETURNING id`);
  // The log follows the phone, so that a new sign-in before departure repeats no push.
  if (previousUser) await reassignWarnings(previousUser.id, newUserId, runInTransaction);
}

/** Applies `patch`. A push endpoint is removed from the user who held it before. */
export function updateProfile(userId: string, patch: ProfilePatch): Promise<UserProfile> {
  return runTransaction(async (runInTransaction) => {
    if (patch.pushEndpoint) await releasePushEndpoint(patch.pushEndpoint, userId, runInTransaction);
    const profile = { ...(await lockUser(userId, runInTransaction)), ...patch };
    await runInTransaction(sql`
      UPDATE users SET
        lead_minutes = ${profile.leadMinutes},
        notify_delays = ${profile.notifyDelays},
        notify_speed_checks = ${profile.notifySpeedChecks},
        drive_sound = ${profile.driveSound},
        hazard_distance_m = ${profile.hazardDistanceM},
        warnings_paused_until = ${profile.warningsPausedUntil},
        skip_public_holidays = ${profile.skipPublicHolidays},
        locale = ${profile.locale},
        push_endpoint = ${profile.pushEndpoint}
      WHERE id = ${userId}`);
    return profile;
  });
}

/** Matches by value, so a user who has uploaded a new endpoint meanwhile keeps it. */
export async function removePushEndpoints(pushEndpoints: readonly string[]): Promise<void> {
  await runQuery(
    sql`UPDATE users SET push_endpoint = NULL WHERE push_endpoint = ANY(${pushEndpoints})`,
  );
}

/** Every table with a user's data references `users` with ON DELETE CASCADE. */
export async function deleteUser(userId: string): Promise<void> {
  await runQuery(sql`DELETE FROM users WHERE id = ${userId}`);
}

import type { Favourite } from '@staulotse/core/schemas/webcam';
import sql from 'sql-template-tag';
import { runQuery, runTransaction, type QueryFunction } from './client';
import { lockUser } from './users';

export function listFavourites(
  userId: string,
  runStatement: QueryFunction = runQuery,
): Promise<Favourite[]> {
  return runStatement(sql`
    SELECT user_id AS "userId", webcam_id AS "webcamId", added_at AS "addedAt", sort_order AS "order"
    FROM favourites WHERE user_id = ${userId} ORDER BY sort_order`);
}

/**
 * Makes `webcamIds` the user's favourites; one that remains keeps its `addedAt`. An unknown id is
 * skipped, because the phone would retry a rejected list forever.
 */
export function replaceFavourites(
  userId: string,
  webcamIds: readonly string[],
  now: Date,
): Promise<Favourite[]> {
  return runTransaction(async (runInTransaction) => {
    await lockUser(userId, runInTransaction);
    await runInTransaction(
      sql`DELETE FROM favourites WHERE user_id = ${userId} AND webcam_id <> ALL(${webcamIds})`,
    );
    await runInTransaction(sql`
      INSERT INTO favourites (user_id, webcam_id, added_at, sort_order)
      SELECT ${userId}, id, ${now}, row_number() OVER (ORDER BY ordinality) - 1
      FROM unnest(${webcamIds}::text[]) WITH ORDINALITY AS requested (id) JOIN webcams USING (id)
      ON CONFLICT (user_id, webcam_id) DO UPDATE SET sort_order = excluded.sort_order`);
    return listFavourites(userId, runInTransaction);
  });
}
